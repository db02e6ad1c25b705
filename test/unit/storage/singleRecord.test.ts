import * as v from 'valibot';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { createSingleRecord } from '../../../src/lib/storage/singleRecord';
import { createMemoryStorage } from '../../support/memoryStorage';

const rejectOperation = () => Promise.reject(new Error('I/O'));

function createCounter(storedItems = {}, storageOverrides = {}) {
  const items = new Map<string, string>(Object.entries(storedItems));
  const storage = { ...createMemoryStorage(items), ...storageOverrides };
  return { items, counter: createSingleRecord(storage, 'counter', v.number()) };
}

test('an absent record reads as undefined', async () => {
  expect(await createCounter().counter.read()).toBeUndefined();
});

test('a written record is read back', async () => {
  const { counter } = createCounter();
  await counter.read();

  await counter.write(3);

  expect(await counter.read()).toBe(3);
});

test('a write before the first read is refused', async () => {
  const { items, counter } = createCounter({ counter: encodeRecord(1) });

  await expect(counter.write(2)).rejects.toThrow('"counter" was not read');
  expect(items.get('counter')).toBe(encodeRecord(1));
});

test('a write after a failed read is refused', async () => {
  const { counter } = createCounter({ counter: encodeRecord(1) }, { getItem: rejectOperation });

  expect(await counter.read()).toBeUndefined();
  await expect(counter.write(2)).rejects.toThrow('"counter" was not read');
});

test('an invalid value is copied to a recovery key before it is replaced', async () => {
  const { items, counter } = createCounter({ counter: '{"formatVer' });
  await counter.read();

  await counter.write(2);

  expect(Object.fromEntries(items)).toEqual({ counter: encodeRecord(2), 'recovery:counter': '{"formatVer' });
});

test('an invalid value that could not be copied is not replaced', async () => {
  const { counter } = createCounter({ counter: '{"formatVer' }, { setItem: rejectOperation });
  await counter.read();

  await expect(counter.write(2)).rejects.toThrow('"counter" was not read');
});
