import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findExportErrors, readPlatformExport } from '../../../scripts/release/appExport';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../../support/contentDirectory';

const EXPORT_AT_LIMITS = { bytecodeBytes: 7_000_000, totalBytes: 15_000_000, modulePaths: ['/index.ts'] };

afterAll(removeTemporaryDirectories);

test('the total counts the bytecode and each asset once, without the source map', () => {
  const outputDirectory = createTemporaryDirectory();
  const android = { bundle: 'index.hbc', assets: [{ path: 'picture' }, { path: 'picture' }] };
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata: { android } }),
    'index.hbc': 'x'.repeat(100),
    'index.hbc.map': JSON.stringify({ sources: ['/index.ts'] }),
    picture: 'x'.repeat(20),
  };
  for (const [file, text] of Object.entries(files)) writeFileSync(path.join(outputDirectory, file), text);

  expect(readPlatformExport(outputDirectory, 'android')).toEqual({
    bytecodeBytes: 100,
    totalBytes: 120,
    modulePaths: ['/index.ts'],
  });
});

test('an export at both size limits passes', () => {
  expect(findExportErrors('android', EXPORT_AT_LIMITS)).toEqual([]);
});

test.each(['bytecodeBytes', 'totalBytes'])('one byte over the Android limit of %s fails', (field) => {
  const errors = findExportErrors('android', { ...EXPORT_AT_LIMITS, [field]: EXPORT_AT_LIMITS[field] + 1 });

  expect(errors).toEqual([expect.stringContaining(`the limit is ${EXPORT_AT_LIMITS[field]}`)]);
});

test.each(['/dev/fakes/conditions.ts', '/test/support/memoryStorage.ts'])('the module %s fails', (modulePath) => {
  const errors = findExportErrors('ios', { ...EXPORT_AT_LIMITS, modulePaths: ['/index.ts', modulePath] });

  expect(errors).toEqual([`ios: The bundle holds the development module ${modulePath}`]);
});

test("a library's own dev directory passes", () => {
  const modulePaths = ['/index.ts', '/node_modules/library/dev/index.js'];

  expect(findExportErrors('ios', { ...EXPORT_AT_LIMITS, modulePaths })).toEqual([]);
});

test('a source map with another path format fails', () => {
  const errors = findExportErrors('ios', { ...EXPORT_AT_LIMITS, modulePaths: ['index.ts', 'dev/index.ts'] });

  expect(errors).toEqual([expect.stringContaining('does not list the entry point')]);
});
