export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Returns a storage whose writes reach `storage` one at a time, in call order. */
export function serializeWrites(storage: KeyValueStorage): KeyValueStorage {
  let lastWrite: Promise<void> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    // The previous write's caller handles its failure; this write runs either way.
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
  };
}
