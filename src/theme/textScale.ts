import { Dimensions } from 'react-native';
import { create } from 'zustand';

/** The user's text size, as a multiple of normal. Every text reads it, so they share one listener. */
const useStore = create<number>(() => Dimensions.get('window').fontScale);
export const useTextScale: () => number = useStore;

Dimensions.addEventListener('change', ({ window }) => useStore.setState(window.fontScale));

/** How much of that the app must apply to a text input itself. A phone scales its own inputs. */
export const UNAPPLIED_TEXT_SCALE: number = 1;
