import type * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

export type RecordCollection<Data> = {
  /** An unreadable record is counted and left in storage. Rejects only when the keys cannot be listed. */
  readAll: () => Promise<{ recordsById: Record<string, Data>; unreadableCount: number }>;
  write: (data: Data) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

/** Returns the records stored one per key, as `<keyPrefix>:<id>`. */
export function createRecordCollection<Data extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: v.GenericSchema<unknown, Data>,
): RecordCollection<Data> {
  const getKey = (id: string): string => `${keyPrefix}:${id}`;

  async function readRecord(key: string): Promise<Data | undefined> {
    const text = await storage.getItem(key);
    return text === null ? undefined : decodeRecord(schema, text);
  }

  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKey('')));
      const recordsById: Record<string, Data> = {};
      let unreadableCount = 0;
      for (const result of await Promise.allSettled(keys.map(readRecord))) {
        if (result.status === 'rejected') unreadableCount += 1;
        else if (result.value) recordsById[result.value.id] = result.value;
      }
      return { recordsById, unreadableCount };
    },
    write: (data) => storage.setItem(getKey(data.id), encodeRecord(data)),
    remove: (id) => storage.removeItem(getKey(id)),
  };
}
