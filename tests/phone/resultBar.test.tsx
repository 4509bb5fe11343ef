import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, ScrollView, StyleSheet } from 'react-native';
import { TOOLS } from '@/calc/tools';
import { fieldOrder } from '@/screens/calculator/InputList';
import { type } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

const KEYPAD = { endCoordinates: { screenX: 0, screenY: 360, width: 360, height: 280 } };
const USUAL = Dimensions.get('window');

async function resize(height) {
  const window = { ...USUAL, height };
  await act(async () => Dimensions.set({ window, screen: window }));
}

afterEach(() => resize(USUAL.height));

const bar = () => within(screen.getByTestId('result-bar'));

test('a form too long for the window opens with its bar, before any layout', async () => {
  await resize(760);
  await phone.launch('/tool/hydrate');
  await phone.lacks('result-bar');
  await phone.launch('/tool/methanol');
  await phone.reads('result-bar', /Total methanol rate/);
});

test('no scroll event is dropped, which on Android takes a throttle under 17', async () => {
  await phone.launch('/tool/flare');
  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1).props.scrollEventThrottle).toBeLessThan(17);
});

test('in a short window the bar has its keys beside it, and keeps a flag’s heading alone', async () => {
  await resize(760);
  await phone.launch('/tool/methanol');
  await type(phone, { depression: '30' });
  await phone.reads('result-bar', /Outside published range.*Needs 29\.1/);
  await resize(640);
  await act(async () =>
    ['Will', 'Did'].forEach((tense) => DeviceEventEmitter.emit(`keyboard${tense}Show`, KEYPAD)),
  );
  await phone.reads('result-bar', /Estimate only.*Hammerschmidt.*Outside published rangeNextDone$/);
  expect(StyleSheet.flatten(screen.getByTestId('result-bar').props.style).flexDirection).toBe('row');
});

test('the bar’s flag opens the panel', async () => {
  await resize(760);
  await phone.launch('/tool/methanol');
  await type(phone, { depression: '30' });
  const { scrollTo } = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
  fireEvent.press(bar().getByText('Outside published range'));
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test.each([
  ['linefill', { id: '4.026', length: '1000', pressure: '500', z: '0.92' }, 'Standard volume 3,370 scf'],
  ['methanol', { depression: '20' }, /^Strength.* 21\.5 wt%$/],
  ['glycol', { depression: '20' }, /^Strength.* 34\.7 wt%$/],
  ['propane', {}, /Circulated.* [\d,]+ lb\/h$/],
])('the bar of %s holds a second output', async (toolId, fields, text) => {
  await resize(400);
  await phone.launch(`/tool/${toolId}`);
  await type(phone, fields);
  await phone.reads('bar-second', text);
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
    const drawn = screen.getAllByTestId(/^input-/).map(({ props }) => props.testID.replace('input-', ''));
    expect(fieldOrder(TOOLS[toolId].inputs).filter((key) => key !== 'water')).toEqual(drawn);
  },
);
