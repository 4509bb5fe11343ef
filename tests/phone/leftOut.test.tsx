import { phone } from './phoneOperator';

// As metro.config.js bundles them.
jest.mock('expo-symbols', () => ({}));
jest.mock('react-native-worklets', () => ({}));

test('the app starts and navigates without the packages left out of its bundle', async () => {
  await phone.launch('/');
  await phone.tapId('tile-hydrate');
  await phone.reads('result-value', /\d/);
});
