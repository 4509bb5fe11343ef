import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Keyboard, Platform, ScrollView } from 'react-native';
import { FRESH_INSTALL, type } from '@tests/journeys/operator';
import { phone, wait } from './phoneOperator';

async function setFontScale(fontScale) {
  const window = { ...Dimensions.get('window'), fontScale };
  await act(async () => Dimensions.set({ window, screen: window }));
}

test('a cover takes the second tap after a sheet or screen comes or goes, and then lifts', async () => {
  await phone.launch('/');
  for (const name of ['Settings', 'Clear all remembered inputs', 'Cancel', 'Back']) {
    await wait(350);
    await phone.lacks('tap-cover');
    await phone.tap(name);
    await wait(160);
    expect(screen.getAllByTestId('tap-cover').at(-1)).toHaveProp('collapsable', false);
  }
});

test('a pasted line break that iOS has made a space is refused', async () => {
  await phone.launch('/tool/hydrate');
  await type(phone, { pressure: '1 200' });
  if (Platform.OS === 'ios') await phone.reads('error-pressure', /line break/);
  else await phone.lacks('error-pressure');
});

test('a sheet puts a search’s keyboard away, and its first tap counts', async () => {
  await phone.launch('/tool/converter');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await phone.tapId('unit-pressure');
  expect(dismiss).toHaveBeenCalledTimes(1);
  const modes = screen.UNSAFE_getAllByType(ScrollView).map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(modes)).toEqual(new Set(['handled']));
});

test('large text caps a line’s height along with its font', async () => {
  const { fontScale } = Dimensions.get('window');
  await phone.launch('/');
  await setFontScale(3);
  const title = screen.getByText('Calculators');
  expect(title).toHaveProp('allowFontScaling', false);
  expect(title).toHaveStyle({ fontSize: 34 * 1.2, lineHeight: 40 * 1.2 });
  await setFontScale(fontScale);
});

test('each option is named with its group', async () => {
  await phone.launch('/tool/vessel');
  expect(screen.getByRole('radio', { name: 'Hemispherical' })).toHaveAccessibleName('Heads: Hemispherical');
});

test('a slender vessel is drawn wide enough to show its level', async () => {
  await phone.launch('/tool/vessel');
  await type(phone, { diameter: '1', length: '500', level: '0.5' });
  expect(screen.getByTestId('liquid').props.height).toBeCloseTo(16);
  await phone.sees('Diameter not to scale');
});

test('no number is parted from its unit', async () => {
  await phone.launch('/settings');
  expect(screen.getByText(/^In use/).props.children).toMatch(/^In use: 14\.696\u00a0psia\. Every/);
});

test.each([
  ['accepted', undefined],
  ['yet to be accepted', FRESH_INSTALL],
])('with the disclaimer %s, the system’s Back leads from a linked tool to Home', async (_, rows) => {
  await phone.launch('/tool/flare', rows);
  if (rows) {
    expect(router.canGoBack()).toBe(false);
    await phone.tap('I understand');
  }
  await act(async () => router.back());
  await phone.sees('Calculators');
  expect(router.canGoBack()).toBe(false);
});

test('a link that arrives at the disclaimer leaves nothing behind it', async () => {
  await phone.launch('/', FRESH_INSTALL);
  await act(async () => router.push('/tool/flare'));
  expect(router.canGoBack()).toBe(false);
});
