import { useWindowDimensions } from 'react-native';

/** On a phone, each page keeps clear of the keyboard by itself. */
export function fitAboveKeyboard(): void {}

/** The window's height, with the part that a keyboard covers. */
export function useFullHeight(): number {
  return useWindowDimensions().height;
}
