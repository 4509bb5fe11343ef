/** What reaches a number field from outside the app's keypad: a tap, a hardware keyboard, a paste or a screen reader. */
import { useRef } from 'react';
import { Platform, type TextInputProps } from 'react-native';

export interface Typist {
  /** One character, or `back`, `clear`, `next` or `done`. */
  press: (key: string) => void;
  /** Takes a whole new text. */
  replace: (text: string) => void;
}

export interface FieldHandlers extends Typist {
  text: string;
  isOpen: boolean;
  onTap: () => void;
}

/** What was put into a text, or '' where one character was taken out. Undefined for any other change. */
function insertedIn(before: string, after: string): string | undefined {
  const [short, long] = after.length > before.length ? [before, after] : [after, before];
  let at = 0;
  while (at < short.length && short[at] === long[at]) at += 1;
  if (short === long || !long.endsWith(short.slice(at))) return undefined;
  const piece = long.slice(at, at + long.length - short.length);
  return long === after ? piece : piece.length === 1 ? '' : undefined;
}

/** A phone reports only the text after a hardware key or a paste, so the key is read from the change, wherever it was made. */
export function useFieldProps({ text, isOpen, onTap, press, replace }: FieldHandlers): TextInputProps {
  // A quick second key can land on the phone's own text, before the app's has replaced it.
  const reported = useRef('');
  const onChangeText = (after: string): void => {
    const [toOwn, toReported] = [insertedIn(text, after), insertedIn(reported.current, after)];
    const piece = isOpen ? (toOwn?.length !== 1 && toReported?.length === 1 ? toReported : toOwn) : undefined;
    reported.current = after;
    if (piece !== undefined && piece.length <= 1) return press(piece || 'back');
    // iOS turns a pasted line break into a space, which would join two cells into one number.
    replace(Platform.OS === 'ios' ? (piece ?? after).replace(/(\d) (?=\d)/g, '$1\t') : (piece ?? after));
  };
  return {
    onPress: onTap,
    onChangeText,
    onSubmitEditing: () => press('next'),
    submitBehavior: 'submit',
    showSoftInputOnFocus: false,
  };
}

/** Hears a hardware keyboard, until the function returned is called. On a phone the field's own props do. */
export function hearKeyboard(_typist: Typist): () => void {
  return () => undefined;
}

/** Props for a control that must leave the focus in the open field. On a phone, every control does. */
export const KEEPS_FOCUS: object = {};
