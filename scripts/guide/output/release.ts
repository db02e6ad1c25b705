import path from 'node:path';

import * as v from 'valibot';

import {
  GUIDE_FILE_NAME,
  GUIDE_SCHEMA_VERSION,
  type Manifest,
  MANIFEST_FILE_NAME,
  manifestSchema,
} from '../../../src/lib/guide/manifest';
import { SETTINGS_FILE } from '../content/readContent';
import { type ContentError, GuideBuildError } from '../errors';
import { computeSha256, readFileIfExists, serializeIndentedJson } from '../files';
import type { ValidatedContent } from '../validateContent';

const manifestFileSchema = v.pipe(v.string(), v.parseJson(), manifestSchema);

/** One version of the guide, serialized. */
export type Release = { manifest: Manifest; manifestBytes: Buffer; guidePath: string; guideBytes: Buffer };

export function createRelease({ settings, guide }: ValidatedContent): Release {
  const guidePath = `v${settings.version}/${GUIDE_FILE_NAME}`;
  const guideBytes = Buffer.from(JSON.stringify(guide));
  const result = v.safeParse(manifestSchema, {
    schemaVersion: GUIDE_SCHEMA_VERSION,
    version: settings.version,
    publishedAt: settings.publishedAt,
    files: [{ name: guidePath, sha256: computeSha256(guideBytes), bytes: guideBytes.length }],
  });
  if (!result.success) throw new GuideBuildError(result.issues.map(({ message }) => ({ file: guidePath, message })));
  return { manifest: result.output, manifestBytes: serializeIndentedJson(result.output), guidePath, guideBytes };
}

/** Compares `release` with the manifest in `directory`. An app downloads only a higher version than it has. */
export function findVersionErrors({ manifest, manifestBytes }: Release, directory: string): ContentError[] {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const previousBytes = readFileIfExists(manifestPath);
  if (!previousBytes) return [];

  const result = v.safeParse(manifestFileSchema, previousBytes.toString());
  if (!result.success) {
    const cause = result.issues[0].message;
    return [{ file: manifestPath, message: `Not a guide manifest (${cause}); restore it or use another directory` }];
  }
  const previous = result.output;
  if (manifest.version > previous.version || manifestBytes.equals(serializeIndentedJson(previous))) return [];

  const cause =
    manifest.version < previous.version
      ? `Version ${manifest.version} is lower than version ${previous.version} in ${manifestPath}`
      : `The content changed, but version ${manifest.version} is already in ${manifestPath}`;
  return [{ file: SETTINGS_FILE, field: 'version', message: `${cause}; set version to ${previous.version + 1}` }];
}
