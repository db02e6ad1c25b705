import * as v from 'valibot';

import { createRecordCollection } from '../../../src/lib/storage/recordCollection';
import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { createMemoryStorage } from '../../support/memoryStorage';

const noteSchema = v.object({ id: v.string(), text: v.string() });
const note = { id: 'a', text: 'Gümüşlük 🌊' };

function createNotes(storedItems = {}, storageOverrides = {}) {
  const items = new Map<string, string>(Object.entries(storedItems));
  const storage = { ...createMemoryStorage(items), ...storageOverrides };
  return { items, notes: createRecordCollection(storage, 'note', noteSchema) };
}

test('a written record is read back', async () => {
  const { notes } = createNotes();

  await notes.write(note);

  expect(await notes.readAll()).toEqual({ recordsById: { a: note }, unreadableCount: 0 });
});

test('each record is stored under its own key, with the format version', async () => {
  const { items, notes } = createNotes();

  await notes.write(note);

  expect(JSON.parse(items.get('note:a'))).toEqual({ formatVersion: 1, data: note });
});

test('remove deletes that record only', async () => {
  const { items, notes } = createNotes({ 'note:a': encodeRecord(note), 'note:b': encodeRecord({ ...note, id: 'b' }) });

  await notes.remove('a');

  expect([...items.keys()]).toEqual(['note:b']);
});

test('keys of other collections are ignored', async () => {
  const { notes } = createNotes({ 'notebook:a': encodeRecord(note), settings: '{}' });

  expect(await notes.readAll()).toEqual({ recordsById: {}, unreadableCount: 0 });
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['an empty value', ''],
  ['JSON null', 'null'],
  ['a later format version', JSON.stringify({ formatVersion: 2, data: { id: 'b', text: '' } })],
  ['a field of the wrong type', encodeRecord({ id: 'b', text: 7 })],
])('a record with %s is counted and kept, and hides no other', async (_description, text) => {
  const { items, notes } = createNotes({ 'note:b': text, 'note:a': encodeRecord(note) });

  expect(await notes.readAll()).toEqual({ recordsById: { a: note }, unreadableCount: 1 });
  expect(items.get('note:b')).toBe(text);
});

test('a record whose read fails is counted', async () => {
  const { notes } = createNotes({ 'note:a': encodeRecord(note) }, { getItem: () => Promise.reject(new Error('I/O')) });

  expect(await notes.readAll()).toEqual({ recordsById: {}, unreadableCount: 1 });
});

test('a record removed after the keys were listed is not counted', async () => {
  const { notes } = createNotes({}, { getAllKeys: async () => ['note:a'] });

  expect(await notes.readAll()).toEqual({ recordsById: {}, unreadableCount: 0 });
});

test('readAll rejects when the keys cannot be listed', async () => {
  const { notes } = createNotes({}, { getAllKeys: () => Promise.reject(new Error('I/O')) });

  await expect(notes.readAll()).rejects.toThrow('I/O');
});
