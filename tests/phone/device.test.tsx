import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StatusBar } from 'react-native';
import { accepted, FRESH_INSTALL, keyIn, type } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

test('while the keypad is up, a bar keeps the value, method, flag and estimate line in view', async () => {
  await phone.launch('/tool/flare');
  await keyIn(phone, 'flow', '60');
  await phone.reads('result-bar', /0\.670.*Flare tip Mach check.*Estimate only.*Above your Mach limit/);
  await phone.tapId('key-done');
  await phone.lacks('result-bar');
});

test('a screen reader hears a new flag once, not at every key', async () => {
  await phone.launch('/tool/methanol');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  for (const depression of ['30', '30.', '30.5', '30..', '31']) await type(phone, { depression });
  expect(announce.mock.calls.map(([text]) => text)).toEqual([
    expect.stringMatching(/^Outside published range\. .*Needs 29.1/),
  ]);
});

test('a unit chip ticks, with a haptic that needs no permission', async () => {
  await phone.launch('/tool/methanol');
  await phone.tapId('unit-freeWater');
  const calls = [Haptics.performAndroidHapticsAsync, Haptics.selectionAsync].map(
    ({ mock }) => mock.calls.length,
  );
  expect(calls).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
});

test('a failed copy says so, and no result cannot be copied', async () => {
  await phone.launch('/tool/methanol');
  setStringAsync.mockRejectedValueOnce(new Error('Refused'));
  await phone.tap('Copy result');
  await phone.sees('Could not copy the result.');
  await type(phone, { freeWater: '' });
  expect(screen.getByRole('button', { name: 'Copy result' })).toBeDisabled();
});

test('the status bar follows the theme', async () => {
  await phone.launch('/', accepted({ theme: 'dark' }));
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  await phone.tap('Switch to light theme');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});

test('the vessel diagram shows the level', async () => {
  await phone.launch('/tool/vessel');
  await type(phone, { level: '1.5' });
  expect(screen.getByTestId('diagram')).toHaveAccessibleName('Vessel with liquid at 25 % of its height');
});

test('a link that arrives at the disclaimer leaves no second disclaimer behind', async () => {
  await phone.launch('/', FRESH_INSTALL);
  await act(async () => router.push('/tool/flare'));
  await phone.lacks('result-panel');
  await phone.tap('I understand');
  await phone.reads('methods', /Flare tip Mach check/);
  await phone.tap('Back');
  await phone.sees('Calculators');
});
