import type { Href } from 'expo-router';
import { create } from 'zustand';

/** The address that was asked for before the disclaimer was accepted. */
export const usePendingLink = create<{ href: Href }>(() => ({ href: '/' }));
