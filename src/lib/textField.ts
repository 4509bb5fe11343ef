import type { RefObject } from 'react';
import { Platform, type PressableProps, type TextInput, type TextInputProps } from 'react-native';

/** Only a browser needs the text. */
export function selectText(field: TextInput, _text: string, start: number, end: number): void {
  field.setSelection(start, end);
}

export interface FieldEvents {
  text: string;
  /** The part of the text that the app has selected. */
  selected?: string;
  /** Every tap, even on a field that has the focus. It answers whether the app keeps the selection. */
  onTap: () => boolean;
  /** The same text was typed over itself, which neither Android nor a browser reports as a change. */
  onRetype: () => void;
}

/** Props for a text input that report what its own events leave out. */
export function useFieldEvents(_field: RefObject<TextInput | null>, events: FieldEvents): TextInputProps {
  const { selected, onTap, onRetype } = events;
  return { onPress: onTap, onKeyPress: ({ nativeEvent }) => nativeEvent.key === selected && onRetype() };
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
