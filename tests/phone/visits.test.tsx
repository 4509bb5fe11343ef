import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { caret } from './nativeField';
import { phone, wait } from './phoneOperator';

const fire = (testID, event, ...data) => fireEvent(screen.getByTestId(testID), event, ...data);

test('after Android’s Back hides the keyboard, a tap starts a new visit', async () => {
  await phone.launch('/tool/hydrate');
  await phone.tapId('input-pressure');
  await phone.keys('80');
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  await phone.tapId('input-pressure');
  await phone.keys('20');
  await phone.holds('input-pressure', Platform.OS === 'android' ? '20' : '8020');
});

test('a choice takes the focus from a field', async () => {
  await phone.launch('/tool/vessel');
  await phone.tapId('input-diameter');
  await phone.tap('Hemispherical');
  expect(caret.field).toBeUndefined();
});

test('a chip with no field in focus brings up no keyboard', async () => {
  await phone.launch('/tool/vessel');
  await phone.tapId('unit-diameter');
  expect(caret.field).toBeUndefined();
});

test('± ignores a second tap for 330 ms', async () => {
  await phone.launch('/tool/linefill');
  for (const [pause, text] of [
    [0, '-60'],
    [329, '-60'],
    [1, '60'],
  ]) {
    await wait(pause);
    fire('sign-temperature', 'press');
    await phone.holds('input-temperature', text);
  }
});

test.each(['40', '-40'])('± counts whether the platform keeps the minus or not: %s', async (text) => {
  await phone.launch('/tool/expander');
  fire('sign-t1', 'press');
  fire('input-t1', 'focus');
  fire('input-t1', 'changeText', text);
  await phone.holds('input-t1', '-40');
});

test('a late blur from the last field does not end the next visit', async () => {
  await phone.launch('/tool/expander');
  await phone.tapId('input-p1');
  await phone.tapId('sign-t1');
  fire('input-p1', 'blur');
  fire('input-t1', 'changeText', '5');
  await phone.holds('input-t1', '-5');
});
