import type { TextInputProps } from 'react-native';

interface Field {
  props: TextInputProps;
}

/** The focused field. A selection that the app has not made for the text on show is a caret at its end, as on iOS. */
export const caret: { testID?: string; selection?: { text?: string; start: number; end: number } } = {};

/** The presets' TextInput has neither focus nor selection. */
export const NATIVE_FIELD = {
  isFocused(this: Field): boolean {
    return this.props.testID === caret.testID;
  },
  setSelection(this: Field, start: number, end: number): void {
    if (this.props.testID === caret.testID) caret.selection = { text: this.props.value, start, end };
  },
};
