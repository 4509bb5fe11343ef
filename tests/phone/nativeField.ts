import type { TextInputProps } from 'react-native';

interface Field {
  props: TextInputProps;
}

/** The focused field. A selection made for another text than the one on show is a caret at its end, as on iOS. */
export const caret: { field?: Field; selection?: { text?: string; start: number; end: number } } = {};

const NO_EVENT = undefined as never;

export function blurField(): void {
  const { field } = caret;
  Object.assign(caret, { field: undefined, selection: undefined });
  field?.props.onBlur?.(NO_EVENT);
}

/** The presets' TextInput has neither focus nor selection. */
export const NATIVE_FIELD = {
  focus(this: Field): void {
    if (caret.field === this) return;
    blurField();
    caret.field = this;
    this.props.onFocus?.(NO_EVENT);
  },
  isFocused(this: Field): boolean {
    return caret.field === this;
  },
  setSelection(this: Field, start: number, end: number): void {
    if (caret.field === this) caret.selection = { text: this.props.value, start, end };
  },
};
