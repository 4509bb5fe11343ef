import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { keyIn } from '@tests/journeys/operator';
import { phone, touch, wait } from './phoneOperator';

const fire = (testID, event, ...data) => fireEvent(screen.getByTestId(testID), event, ...data);
const isFresh = () => screen.queryByTestId('fresh-number', { includeHiddenElements: true }) !== null;

test('a number field keeps the system’s keyboard off, and a search does not', async () => {
  await phone.launch('/tool/hydrate');
  expect(screen.getByTestId('input-pressure')).toHaveProp('showSoftInputOnFocus', false);
  await phone.launch('/');
  expect(screen.getByTestId('search')).not.toHaveProp('showSoftInputOnFocus');
});

test('a fresh number is highlighted until the first key, which gives a haptic that needs no permission', async () => {
  await phone.launch('/tool/hydrate');
  await phone.tapId('input-pressure');
  expect(isFresh()).toBe(true);
  await phone.tapId('key-5');
  expect(isFresh()).toBe(false);
  const calls = [Haptics.performAndroidHapticsAsync, Haptics.impactAsync].map(
    ({ mock }) => mock.calls.length,
  );
  expect(calls).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
});

test('minus is off where no value can be negative, which follows the unit', async () => {
  await phone.launch('/tool/hydrate');
  const states = [];
  for (const testID of ['input-sg', 'input-temperature', 'input-pressure', 'unit-pressure']) {
    await phone.tapId(testID);
    states.push(screen.getByTestId('key-minus').props.accessibilityState.disabled);
  }
  expect(states).toEqual([true, false, false, true]);
});

test('keys that come before the screen is redrawn all count, even where their taps overlap', async () => {
  await phone.launch('/tool/expander');
  await phone.tapId('input-t1');
  const keys = ['4', 'minus', '0', '0'].map((key) => screen.getByTestId(`key-${key}`));
  act(() => keys.forEach((key) => key.props.onTouchStart()));
  await phone.holds('input-t1', '-400');
});

test('a screen reader’s press counts once, with no touch', async () => {
  await phone.launch('/tool/expander');
  await keyIn(phone, 't1', '7');
  await wait(500);
  fire('key-7', 'press');
  await phone.holds('input-t1', '77');
});

test('minus ignores a second tap for 330 ms', async () => {
  await phone.launch('/tool/linefill');
  await keyIn(phone, 'temperature', '6');
  for (const [pause, text] of [
    [0, '-6'],
    [329, '-6'],
    [1, '6'],
  ]) {
    await wait(pause);
    touch(screen.getByTestId('key-minus'));
    await phone.holds('input-temperature', text);
  }
});

test.each([
  ['a key at the end', ['6002'], '2'],
  ['a key wherever the caret was', ['6200'], '2'],
  ['a second key on the phone’s own text', ['6002', '60025'], '25'],
  ['a backspace wherever the caret was', ['00'], '60'],
  ['a paste at the caret', ['6001,200.5'], '1,200.5'],
  ['a paste over a selection', ['725'], '725'],
])('%s goes through the rule', async (_, reports, text) => {
  await phone.launch('/tool/hydrate');
  await phone.tapId('input-pressure');
  for (const report of reports) fire('input-pressure', 'changeText', report);
  await phone.holds('input-pressure', text);
});

test('the focus opens a field, Enter moves on, and a blur changes nothing', async () => {
  await phone.launch('/tool/expander');
  fire('input-p1', 'focus');
  fire('input-p1', 'submitEditing');
  fire('input-p1', 'blur');
  await phone.tapId('key-5');
  await phone.holds('input-t1', '5');
});

test('the system’s Back closes the keypad, and is then the router’s again', async () => {
  await phone.launch('/tool/hydrate');
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  await phone.tapId('input-pressure');
  act(() => void expect(listen.mock.lastCall[1]()).toBe(true));
  await phone.lacks('keypad');
  expect(remove).toHaveBeenCalledTimes(1);
  listen.mockRestore();
});

test('the converter’s list of units gives the keypad back, with the number fresh', async () => {
  await phone.launch('/tool/converter');
  await keyIn(phone, 'pressure', '5');
  await phone.reads('bar-value', '34.4738 kPag');
  await phone.tapId('unit-pressure');
  await phone.tap('bara');
  await phone.tapId('key-2');
  await phone.reads('output-kPaa', '200');
});

test.each(['vessel', 'methanol', 'gas'])(
  'Next follows the order in which %s draws its fields',
  async (toolId) => {
    await phone.launch(`/tool/${toolId}`);
    if (toolId === 'gas') {
      await phone.tapId('choice-gas');
      await phone.tap('Mixture');
    }
    await phone.tap('More inputs');
    if (toolId === 'methanol') await phone.tapId('fold-gas');
    const drawn = screen.getAllByTestId(/^input-/).map(({ props }) => props.testID);
    await phone.tapId(drawn[0]);
    for (const testID of drawn) {
      await phone.tapId('key-7');
      await phone.holds(testID, '7');
      await phone.tapId('key-next');
    }
    await phone.lacks('keypad');
  },
);
