import type { KeyValueStore } from '@/storage/keyValueStore';

type Call = keyof KeyValueStore;

/** The in-memory stand-in for device storage. Put corrupt text in `rows`; make a call throw or wait in `before`. */
class MemoryStore implements KeyValueStore {
  rows = new Map<string, string>();
  before: (call: Call, key?: string) => Promise<void> | void = () => undefined;

  async getItem(key: string): Promise<string | null> {
    const value = this.rows.get(key) ?? null;
    await this.before('getItem', key);
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.before('setItem', key);
    this.rows.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.before('removeItem', key);
    this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.before('getAllKeys');
    return [...this.rows.keys()];
  }
}

export const memoryStore = new MemoryStore();
