import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeSha256 } from '../../scripts/guide/files';
import type { GuideFileStore } from '../../src/lib/guide/updateServices';

/** Returns a file store on the real, existing directory `rootDirectory`. */
export function createNodeGuideFileStore(rootDirectory: string): GuideFileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  return {
    async writeFile(filePath, bytes) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), bytes);
    },
    readText: (filePath) => readFile(resolvePath(filePath), 'utf8'),
    computeSha256: async (filePath) => computeSha256(await readFile(resolvePath(filePath))),
    listDirectories: () => readdir(rootDirectory),
    deleteDirectory: (name) => rm(resolvePath(name), { recursive: true }),
  };
}
