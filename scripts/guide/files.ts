import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Maps a relative path to the file's contents. Files are written in insertion order. */
export type FileMap = Map<string, Buffer>;

export function computeSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

export function readFileIfExists(filePath: string): Buffer | undefined {
  return existsSync(filePath) ? readFileSync(filePath) : undefined;
}

/** Returns the sorted names in `directory`, or none if it does not exist. */
export function listFileNames(directory: string): string[] {
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}

/** Writes each file by an atomic rename. An unchanged file keeps its modification time, so sync tools skip it. */
export function writeFiles(directory: string, files: FileMap): void {
  for (const [relativePath, contents] of files) {
    const filePath = path.join(directory, relativePath);
    if (readFileIfExists(filePath)?.equals(contents)) continue;
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(temporaryPath, contents);
    renameSync(temporaryPath, filePath);
  }
}

export function serializeIndentedJson(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value, null, 2)}\n`);
}
