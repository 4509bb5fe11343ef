import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions, ScrollView } from 'react-native';
import { sendTo, type } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

const USUAL = { ...Dimensions.get('window'), fontScale: 1 };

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

test('with little room the bar keeps a flag’s heading alone, and with none it gives way', async () => {
  await resize(760);
  await phone.launch('/tool/methanol');
  await type(phone, { depression: '30' });
  await phone.reads('result-bar', /Outside published range.*Needs 29\.1/);
  await resize(500);
  await phone.reads('result-bar', /Hammerschmidt.*Estimate only.*Outside published range$/);
  await resize(195);
  await phone.lacks('result-bar');
});

test('the bar names what is left from the last case', async () => {
  await resize(760);
  await phone.launch('/tool/methanol');
  await type(phone, { flow: '2', inletTemp: '90' });
  await phone.relaunch('/tool/hydrate');
  await type(phone, { pressure: '500', temperature: '40' });
  await sendTo(phone, 'methanol');
  await phone.reads('bar-examples', 'Last case: gas flow +1 · 2 example values');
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
  ['propane', { duty: '1' }, /Circulated.* [\d,]+ lb\/h$/],
])('the bar of %s holds a second output', async (toolId, fields, text) => {
  await phone.launch(`/tool/${toolId}`);
  await type(phone, fields);
  await phone.tapId('input-' + Object.keys(fields)[0]);
  await phone.reads('bar-second', text);
});
