jest.mock('@/storage/keyValueStore', () => ({
  deviceStore: jest.requireActual('@tests/support/memoryStore').memoryStore,
}));
jest.mock('@/lib/openExternal', () => ({ openExternal: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
