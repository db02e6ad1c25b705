import type * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

export type SingleRecord<Data> = {
  /** Resolves to undefined when the record is absent or unreadable. Never rejects. */
  read: () => Promise<Data | undefined>;
  /** Rejects unless `read` has succeeded, so that a record which was never seen is never overwritten. */
  write: (data: Data) => Promise<void>;
};

/** Returns the record under `key`. An invalid value is copied to `recovery:<key>` before it can be replaced. */
export function createSingleRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): SingleRecord<Data> {
  let isWritable = false;

  async function decodeOrRecover(text: string): Promise<Data | undefined> {
    try {
      return decodeRecord(schema, text);
    } catch {
      await storage.setItem(`recovery:${key}`, text);
      return undefined;
    }
  }

  return {
    async read() {
      try {
        const text = await storage.getItem(key);
        const data = text === null ? undefined : await decodeOrRecover(text);
        isWritable = true;
        return data;
      } catch {
        return undefined;
      }
    },
    async write(data) {
      if (!isWritable) throw new Error(`Record "${key}" was not read, so it is not overwritten`);
      await storage.setItem(key, encodeRecord(data));
    },
  };
}
