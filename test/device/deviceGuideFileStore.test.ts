import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceGuideFileStore } from '../../src/services/device/deviceGuideFileStore';

// expo-file-system brings an in-memory mock of its native module; expo-crypto's returns only zeros.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) => require('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

const rootDirectory = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'guides');

const writeText = (path: string, text: string) => deviceGuideFileStore.writeFile(path, new TextEncoder().encode(text));

afterEach(() => {
  if (rootDirectory.exists) rootDirectory.delete();
});

test('a file is written, with its parent directories, outside what the platform backs up', async () => {
  await writeText('2/v2/guide.json', '{}');
  expect(new File(rootDirectory, '2', 'v2', 'guide.json').exists).toBe(true);
});

test('a write replaces a longer file', async () => {
  await writeText('2/guide.json', 'a partial file from an earlier attempt');
  await writeText('2/guide.json', 'Gümüşlük');
  expect(await deviceGuideFileStore.readText('2/guide.json')).toBe('Gümüşlük');
});

test('the hash is lowercase hexadecimal with leading zeros', async () => {
  await writeText('2/guide.json', 'abc');
  expect(await deviceGuideFileStore.computeSha256('2/guide.json')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('hashing a missing file rejects', async () => {
  await expect(deviceGuideFileStore.computeSha256('2/guide.json')).rejects.toThrow();
});

test('a fresh install lists no directories', async () => {
  expect(await deviceGuideFileStore.listDirectories()).toEqual([]);
});

test('deleting one directory keeps the others', async () => {
  await writeText('2/v2/guide.json', '{}');
  await writeText('3/v3/guide.json', '{}');
  await deviceGuideFileStore.deleteDirectory('2');
  expect(await deviceGuideFileStore.listDirectories()).toEqual(['3']);
});
