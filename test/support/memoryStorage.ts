import type { KeyValueStorage } from '../../src/lib/storage/keyValueStorage';

/** Returns a storage backed by `items`, which a test can seed and inspect. */
export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
