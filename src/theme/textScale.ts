import { Dimensions } from 'react-native';
import { create } from 'zustand';

/** The user's text size, as a multiple of normal. Every text reads it, so they share one listener. */
export const useTextScale = create<number>(() => Dimensions.get('window').fontScale);

Dimensions.addEventListener('change', ({ window }) => useTextScale.setState(window.fontScale));

/** How much of that the app must apply to a text input itself. A phone scales its own inputs. */
export const UNAPPLIED_TEXT_SCALE: number = 1;
