import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { manifestSchema } from '../../../src/lib/guide/manifest';
import { guideSchema } from '../../../src/lib/guide/schema';
import {
  buildTestGuide,
  createSvg,
  createTemporaryDirectory,
  PLACE,
  removeTemporaryDirectories,
  SETTINGS,
} from '../../support/contentDirectory';
import { collectErrors } from './collectErrors';

afterEach(removeTemporaryDirectories);

const RENAMED_PLACE = { 'places/bitez-beach.yaml': { ...PLACE, name: { en: 'Bitez Bay' } } };
const VERSION_2 = { 'guide.yaml': { ...SETTINGS, version: 2 } };

function readTree(directory) {
  const files = readdirSync(directory, { recursive: true }).filter((file) =>
    statSync(path.join(directory, file)).isFile(),
  );
  return Object.fromEntries(files.sort().map((file) => [file, readFileSync(path.join(directory, file))]));
}

describe('the upload bundle', () => {
  it('holds the manifest, the versioned guide and the referenced pictures', async () => {
    const { outputDirectory } = await buildTestGuide({ 'artwork/scenes/unused.svg': createSvg('') });

    expect(Object.keys(readTree(outputDirectory))).toEqual([
      'manifest.json',
      'pictures/hero-cover.webp',
      'pictures/hero-thumbnail.webp',
      'pictures/shore-cover.webp',
      'pictures/shore-thumbnail.webp',
      'v1/guide.json',
    ]);
  });

  it('has a manifest with the size and sha256 of the guide', async () => {
    const files = readTree((await buildTestGuide()).outputDirectory);
    const guideBytes = files['v1/guide.json'];

    expect(v.parse(manifestSchema, JSON.parse(files['manifest.json'])).files).toEqual([
      {
        name: 'v1/guide.json',
        bytes: guideBytes.length,
        sha256: createHash('sha256').update(guideBytes).digest('hex'),
      },
    ]);
  });

  it("has a guide that passes the app's schema", async () => {
    const files = readTree((await buildTestGuide()).outputDirectory);

    expect(v.is(guideSchema, JSON.parse(files['v1/guide.json']))).toBe(true);
  });

  it('is byte-identical when built twice', async () => {
    const [first, second] = [await buildTestGuide(), await buildTestGuide()];

    expect(readTree(second.outputDirectory)).toEqual(readTree(first.outputDirectory));
  });

  it('is not written when the content has an error', async () => {
    const outputDirectory = createTemporaryDirectory();

    await collectErrors({ 'areas/bitez.yaml': null }, { outputDirectory });

    expect(readdirSync(outputDirectory)).toEqual([]);
  });

  it('gets no manifest when the guide cannot be written', async () => {
    const outputDirectory = createTemporaryDirectory();
    mkdirSync(path.join(outputDirectory, 'v1/guide.json'), { recursive: true });

    await expect(buildTestGuide({}, { outputDirectory })).rejects.toThrow('EISDIR');

    expect(readdirSync(outputDirectory)).not.toContain('manifest.json');
  });

  it('keeps the earlier version and unrelated files', async () => {
    const { outputDirectory } = await buildTestGuide();
    writeFileSync(path.join(outputDirectory, 'pictures/logo.webp'), 'logo');

    await buildTestGuide({ ...RENAMED_PLACE, ...VERSION_2 }, { outputDirectory });

    expect(Object.keys(readTree(outputDirectory))).toEqual(
      expect.arrayContaining(['v1/guide.json', 'v2/guide.json', 'pictures/logo.webp']),
    );
  });
});

describe('the version', () => {
  it('may stay when the content is unchanged', async () => {
    const { outputDirectory, manifest } = await buildTestGuide();

    expect((await buildTestGuide({}, { outputDirectory })).manifest).toEqual(manifest);
  });

  it('must change with the content', async () => {
    const { outputDirectory } = await buildTestGuide();

    expect(await collectErrors(RENAMED_PLACE, { outputDirectory })).toEqual([
      expect.stringMatching(/^guide\.yaml: version: The content changed, .* set version to 2$/),
    ]);
  });

  it('must not decrease', async () => {
    const { outputDirectory } = await buildTestGuide(VERSION_2);

    expect(await collectErrors({}, { outputDirectory })).toEqual([
      expect.stringContaining('Version 1 is lower than version 2'),
    ]);
  });

  it('is also judged against the built-in guide', async () => {
    const builtInDirectory = createTemporaryDirectory();
    await buildTestGuide({}, { builtInDirectory });

    expect(await collectErrors(RENAMED_PLACE, { builtInDirectory })).toEqual([
      expect.stringContaining(`version 1 is already in ${builtInDirectory}`),
    ]);
  });

  it("is not judged against another program's manifest.json", async () => {
    const outputDirectory = createTemporaryDirectory();
    writeFileSync(path.join(outputDirectory, 'manifest.json'), '{"name":"Web app"}');

    expect(await collectErrors({}, { outputDirectory })).toEqual([expect.stringContaining('Not a guide manifest')]);
  });
});
