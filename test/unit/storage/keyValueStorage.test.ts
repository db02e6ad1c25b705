import { serializeWrites } from '../../../src/lib/storage/keyValueStorage';
import { createMemoryStorage } from '../../support/memoryStorage';

test('a write waits for a slower one that was requested earlier', async () => {
  const memory = createMemoryStorage();
  const storage = serializeWrites({
    ...memory,
    async setItem(key, value) {
      await new Promise(setImmediate);
      await memory.setItem(key, value);
    },
  });

  await Promise.all([storage.setItem('key', 'value'), storage.removeItem('key')]);

  expect(await storage.getItem('key')).toBeNull();
});

test('a failed write rejects for its caller only', async () => {
  const memory = createMemoryStorage();
  const setItem = jest.fn(memory.setItem).mockRejectedValueOnce(new Error('Disk full'));
  const storage = serializeWrites({ ...memory, setItem });

  const results = await Promise.allSettled([storage.setItem('first', '1'), storage.setItem('second', '2')]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await storage.getAllKeys()).toEqual(['second']);
});
