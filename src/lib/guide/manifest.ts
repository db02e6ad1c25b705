import * as v from 'valibot';

/** The format of `guide.json` that this app reads and that the build writes. */
export const GUIDE_SCHEMA_VERSION = 1;
export const GUIDE_FILE_NAME = 'guide.json';
export const MANIFEST_FILE_NAME = 'manifest.json';

export const MAX_MANIFEST_BYTES = 64 * 1024;
export const MAX_FILE_COUNT = 20;
export const MAX_TOTAL_BYTES = 20 * 1024 * 1024;

const manifestFileSchema = v.object({
  /** Relative to the manifest's URL, such as `v3/guide.json`. No segment starts with a dot. */
  name: v.pipe(
    v.string(),
    v.maxLength(200),
    v.regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/, 'Expected a relative path without ".."'),
  ),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/, 'Expected 64 lowercase hexadecimal digits')),
  bytes: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

export const manifestSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer()),
  version: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  files: v.pipe(
    v.array(manifestFileSchema),
    v.minLength(1),
    v.maxLength(MAX_FILE_COUNT),
    v.check((files) => sumFileBytes(files) <= MAX_TOTAL_BYTES, `Expected at most ${MAX_TOTAL_BYTES} bytes in total`),
  ),
});

export type ManifestFile = v.InferOutput<typeof manifestFileSchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;

export function sumFileBytes(files: readonly ManifestFile[]): number {
  return files.reduce((total, file) => total + file.bytes, 0);
}
