import type { SyntheticEvent } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldHandlers, Typist } from './textInput';

const NAMED_KEYS: Partial<Record<string, string>> = {
  Backspace: 'back',
  Delete: 'clear',
  Escape: 'done',
  Enter: 'next',
  Tab: 'next',
};
/** While a button has the focus, these are its own. */
const OF_A_BUTTON = ['Enter', 'Tab', ' '];

export function useFieldProps({ onTap, replace }: FieldHandlers): TextInputProps & { onClick: () => void } {
  return { onClick: onTap, onChangeText: replace };
}

/** The browser's own editing is cancelled, so neither its caret nor its selection has any part in the number. */
export function hearKeyboard({ press, replace }: Typist): () => void {
  const onKey = (event: KeyboardEvent): void => {
    const { key, target, ctrlKey, metaKey, shiftKey } = event;
    const typed = NAMED_KEYS[key] ?? (key.length === 1 ? key : undefined);
    const isButtons = OF_A_BUTTON.includes(key) && !(target instanceof HTMLInputElement);
    if (!typed || ctrlKey || metaKey || isButtons || (shiftKey && key === 'Tab')) return;
    event.preventDefault();
    press(typed);
  };
  const onInsert = (event: InputEvent): void => {
    if (event.data === null || !event.cancelable) return;
    event.preventDefault();
    // A field cannot show the line break between two pasted cells. A tab it can.
    replace(event.data.trim().replace(/[\r\n]+/g, '\t'));
  };
  document.addEventListener('keydown', onKey, true);
  document.addEventListener('beforeinput', onInsert, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    document.removeEventListener('beforeinput', onInsert, true);
  };
}

export const KEEPS_FOCUS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };
