import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { GuideFileStore } from '../../lib/guide/updateServices';

/**
 * Neither location reaches a cloud backup. iOS backs up the document directory, and expo-file-system cannot exclude a
 * file, so it uses the cache: a guide that the system evicts is fetched again. Android has `allowBackup` off.
 */
function getRootDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'guides');
}

function getFile(path: string): File {
  return new File(getRootDirectory(), path);
}

export const deviceGuideFileStore: GuideFileStore = {
  async writeFile(path, bytes) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  readText: async (path) => getFile(path).text(),
  async computeSha256(path) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes());
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async listDirectories() {
    const rootDirectory = getRootDirectory();
    if (!rootDirectory.exists) return [];
    return rootDirectory.list().flatMap((entry) => (entry instanceof Directory ? entry.name : []));
  },
  deleteDirectory: async (name) => new Directory(getRootDirectory(), name).delete(),
};
