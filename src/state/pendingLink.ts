import { create } from 'zustand';

/** The address that was asked for before the disclaimer was accepted. */
export const usePendingLink = create<{ path: string }>(() => ({ path: '/' }));
