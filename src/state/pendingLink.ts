import { create } from 'zustand';
import type { ScreenRoute } from '@/lib/navigation';

/** The screen that was asked for before the disclaimer was accepted. */
export const usePendingLink = create<{ route: ScreenRoute }>(() => ({ route: { name: 'index' } }));
