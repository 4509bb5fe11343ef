import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Platform, TextInput } from 'react-native';
import { blurField, caret } from './nativeField';

Keyboard.dismiss = blurField;

/** The tap lands after the text, and reaches the app before the focus does. */
export function tapField(testID: string): void {
  caret.selection = undefined;
  fireEvent.press(screen.getByTestId(testID));
  const field = screen.UNSAFE_getAllByType(TextInput).findLast(({ props }) => props.testID === testID);
  act(() => field?.instance.focus());
}

export function pressKey(key: string): void {
  const field = screen.getByTestId(caret.field?.props.testID ?? '');
  const text: string = field.props.value;
  const { start, end } =
    caret.selection?.text === text ? caret.selection : { start: Infinity, end: Infinity };
  const typed = text.slice(0, start) + key + text.slice(end);
  caret.selection = undefined;
  fireEvent(field, 'keyPress', { nativeEvent: { key } });
  if (typed !== text || Platform.OS === 'ios') fireEvent.changeText(field, typed);
}
