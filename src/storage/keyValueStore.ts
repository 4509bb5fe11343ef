import AsyncStorage from '@react-native-async-storage/async-storage';

/** All that the app needs of storage. Tests put an in-memory stand-in in its place. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const deviceStore: KeyValueStore = AsyncStorage;
