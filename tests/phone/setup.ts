import { TextInput } from 'react-native';
import { NATIVE_FIELD } from './nativeField';

Object.assign(TextInput.prototype, NATIVE_FIELD);

jest.mock('@/storage/keyValueStore', () => ({
  deviceStore: jest.requireActual('@tests/support/memoryStore').memoryStore,
}));
jest.mock('@/lib/openExternal', () => ({ openExternal: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
