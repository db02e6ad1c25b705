import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkBuiltInGuide } from '../../../scripts/guide/buildGuide';
import {
  buildTestGuide,
  createContentDirectory,
  createSvg,
  createTemporaryDirectory,
  PLACE,
  removeTemporaryDirectories,
  SETTINGS,
} from '../../support/contentDirectory';

let builtInDirectory;
let outputDirectory;

beforeEach(async () => {
  builtInDirectory = createTemporaryDirectory();
  ({ outputDirectory } = await buildTestGuide({}, { builtInDirectory }));
});
afterEach(removeTemporaryDirectories);

const readBuiltInText = (file) => readFileSync(path.join(builtInDirectory, file), 'utf8');
const findStalePaths = (overrides = {}) => checkBuiltInGuide(createContentDirectory(overrides), builtInDirectory);

describe('the built-in guide', () => {
  it('equals the uploaded guide', () => {
    expect(readBuiltInText('guide.json')).toBe(readFileSync(path.join(outputDirectory, 'v1/guide.json'), 'utf8'));
  });

  it('names the hero picture', () => {
    expect(readBuiltInText('pictureAssets.ts')).toContain("export const heroPictureKey = 'hero';");
  });

  it('requires exactly the picture files that it holds', () => {
    const requiredNames = [...readBuiltInText('pictureAssets.ts').matchAll(/require\('\.\/pictures\/(.+)'\)/g)];

    expect(requiredNames.map((match) => match[1])).toEqual(readdirSync(path.join(builtInDirectory, 'pictures')).sort());
  });

  it('loses orphaned pictures but no other file', async () => {
    writeFileSync(path.join(builtInDirectory, 'pictures/notes.txt'), 'notes');

    await buildTestGuide({ 'guide.yaml': { ...SETTINGS, heroPicture: 'shore' } }, { builtInDirectory });

    expect(readdirSync(path.join(builtInDirectory, 'pictures')).sort()).toEqual([
      'notes.txt',
      'shore-cover.webp',
      'shore-thumbnail.webp',
    ]);
  });
});

describe('the staleness check', () => {
  it('passes after a build', async () => {
    expect(await findStalePaths()).toEqual([]);
  });

  it('passes for pictures that another CPU encoded to other bytes', async () => {
    const cacheDirectory = createTemporaryDirectory();
    await buildTestGuide({}, { cacheDirectory });
    for (const fileName of readdirSync(cacheDirectory)) writeFileSync(path.join(cacheDirectory, fileName), 'other');
    await buildTestGuide({}, { cacheDirectory, builtInDirectory });

    expect(await findStalePaths()).toEqual([]);
  });

  it('detects changed text', async () => {
    const overrides = { 'places/bitez-beach.yaml': { ...PLACE, name: { en: 'Bitez Bay' } } };

    expect(await findStalePaths(overrides)).toEqual(['guide.json', 'manifest.json']);
  });

  it.each([
    ['scene', { 'artwork/scenes/shore.svg': createSvg('<circle r="9"/>') }],
    ['symbol', { 'artwork/symbols/water.svg': createSvg('<defs><circle id="sea" r="9"/></defs>') }],
  ])('detects a changed %s', async (_description, overrides) => {
    expect(await findStalePaths(overrides)).toEqual(['pictureHashes.json']);
  });

  it('detects a missing picture', async () => {
    rmSync(path.join(builtInDirectory, 'pictures/hero-cover.webp'));

    expect(await findStalePaths()).toContain('pictures/hero-cover.webp');
  });

  it('detects an overwritten picture', async () => {
    writeFileSync(path.join(builtInDirectory, 'pictures/hero-cover.webp'), 'overwritten');

    expect(await findStalePaths()).toEqual(['pictureHashes.json']);
  });

  it('detects an orphaned picture', async () => {
    writeFileSync(path.join(builtInDirectory, 'pictures/old-cover.webp'), 'old');

    expect(await findStalePaths()).toEqual(['pictures/old-cover.webp']);
  });
});
