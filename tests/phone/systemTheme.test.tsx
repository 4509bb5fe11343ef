import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { PALETTES } from '@/theme/palettes';
import { accepted } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

/** As on a phone, the app's choice hides the system's scheme, and a change is reported later by an event. */
const mockDevice = { system: 'light', chosen: 'unspecified', reported: 'light' };

jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: {
    getColorScheme: () => mockDevice.reported,
    setColorScheme: (scheme) => (mockDevice.chosen = scheme),
    addListener: () => undefined,
    removeListeners: () => undefined,
  },
}));

function report(system = mockDevice.system) {
  mockDevice.system = system;
  mockDevice.reported = mockDevice.chosen === 'unspecified' ? system : mockDevice.chosen;
  act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme: mockDevice.reported }));
}

test('a chosen theme reaches the system, and following the system hands it back', async () => {
  await phone.launch('/settings', accepted({ theme: 'dark' }));
  report();
  expect(mockDevice.chosen).toBe('dark');

  await phone.tap('Follow system');
  report();
  expect(mockDevice.chosen).toBe('unspecified');
  expect(await phone.pageColour()).toBe(PALETTES.light.canvas);

  report('dark');
  expect(await phone.pageColour()).toBe(PALETTES.dark.canvas);

  await phone.tap('High-contrast light');
  expect(mockDevice.chosen).toBe('light');
});
