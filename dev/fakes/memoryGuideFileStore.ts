import type { GuideFileStore } from '../../src/lib/guide/updateServices';
import { computeSha256 } from './computeSha256';
import type { ConditionsStore } from './conditions';

/** Returns a file store backed by `files`, which a test can inspect and damage. A page reload empties it. */
export function createMemoryGuideFileStore(
  conditions: ConditionsStore,
  files = new Map<string, Uint8Array>(),
): GuideFileStore {
  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No such file: "${path}"`);
    return bytes;
  }

  return {
    async writeFile(path, bytes) {
      if (conditions.getState().isStorageFull) throw new Error(`Cannot write "${path}": the simulated storage is full`);
      files.set(path, bytes);
    },
    readText: async (path) => new TextDecoder().decode(readBytes(path)),
    computeSha256: async (path) => computeSha256(readBytes(path)),
    listDirectories: async () => [...new Set([...files.keys()].map((path) => path.slice(0, path.indexOf('/'))))],
    async deleteDirectory(name) {
      for (const path of files.keys()) if (path.startsWith(`${name}/`)) files.delete(path);
    },
  };
}
