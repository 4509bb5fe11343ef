import { useWindowDimensions } from 'react-native';

/** The user's text size, as a multiple of normal. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** How much of that the app must apply to font sizes itself. A phone scales its own text. */
export const UNAPPLIED_TEXT_SCALE: number = 1;
