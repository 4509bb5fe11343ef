import { Platform, type PressableProps, type TextInput, type TextInputProps } from 'react-native';

export function selectText(field: TextInput, start: number, end: number): void {
  field.setSelection(start, end);
}

/** Props that report every tap on a field, even one that already has the focus. */
export function onFieldTap(listener: () => void): TextInputProps {
  return { onPress: listener };
}

/** Props for a key that must leave the focus in the field beside it. On a phone, every key does. */
export const LEAVES_FOCUS: Pick<PressableProps, never> = {};

/**
 * iOS turns a pasted line break into a space, which would join two cells into one number. Its decimal pad has no
 * space, so one between digits goes back to being a tab.
 */
export function withPastedBreaks(text: string): string {
  return Platform.OS === 'ios' ? text.replace(/(\d) (?=\d)/g, '$1\t') : text;
}
