import { fireEvent, screen } from 'expo-router/testing-library';
import { caret } from './nativeField';

function blurField(): void {
  const field = screen.queryByTestId(caret.testID ?? '');
  caret.testID = undefined;
  if (field) fireEvent(field, 'blur');
}

export function tapField(testID: string): void {
  const hadFocus = caret.testID === testID;
  if (!hadFocus) blurField();
  Object.assign(caret, { testID, selection: undefined });
  fireEvent.press(screen.getByTestId(testID));
  if (!hadFocus) fireEvent(screen.getByTestId(testID), 'focus');
}

export function pressKey(key: string): void {
  const field = screen.getByTestId(caret.testID ?? '');
  const text: string = field.props.value;
  const { start, end } =
    caret.selection?.text === text ? caret.selection : { start: Infinity, end: Infinity };
  caret.selection = undefined;
  fireEvent.changeText(field, text.slice(0, start) + key + text.slice(end));
}
