import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { buildGuide } from '../../scripts/guide/buildGuide';

/** Maps a path in the content directory to text, bytes, a value to write as YAML, or null to omit the file. */
export type ContentFiles = Record<string, string | Buffer | object | null>;

export const SETTINGS = { version: 1, publishedAt: '2027-01-11T00:00:00Z', heroPicture: 'hero' };
export const SOURCE = { title: 'Beach survey', url: 'https://example.org/survey', retrieved: '2027-01-11' };
export const AREA = { name: { en: 'Bitez' }, lat: 37.03, lon: 27.38, coordinateSource: 'Test fixture' };
export const PLACE = {
  category: 'beach',
  areaId: 'bitez',
  lat: 37.028,
  lon: 27.3756,
  coordinateSource: 'Test fixture',
  coordinateLicense: 'open',
  name: { en: 'Bitez Beach' },
  description: { en: 'A shallow bay.' },
  sourceIds: ['survey'],
  lastChecked: '2027-01-11',
  pictures: ['shore'],
};
export const ITINERARY = {
  order: 1,
  title: { en: 'Coast walk' },
  picture: 'shore',
  startAreaId: 'bitez',
  startTime: '09:00',
  mode: 'walk',
  stops: [
    { placeId: 'bitez-beach', visitMinutes: 60 },
    { placeId: 'aquarium-bay', visitMinutes: 30 },
  ],
};

export function createSvg(children: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 800">${children}</svg>`;
}

const MINIMAL_CONTENT: ContentFiles = {
  'guide.yaml': SETTINGS,
  'sources/survey.yaml': SOURCE,
  'areas/bitez.yaml': AREA,
  'places/bitez-beach.yaml': PLACE,
  'places/aquarium-bay.yaml': { ...PLACE, category: 'bay', name: { en: 'Aquarium Bay' }, lat: 37.01, lon: 27.385 },
  'itineraries/coast-walk.yaml': ITINERARY,
  'artwork/symbols/water.svg': createSvg('<defs><rect id="sea" width="1200" height="800" fill="#00f"/></defs>'),
  'artwork/scenes/shore.svg': createSvg('<use href="#sea"/>'),
  'artwork/scenes/hero.svg': createSvg('<use href="#sea"/>'),
};

const temporaryDirectories: string[] = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'meltem-guide-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Removes every directory that this module created. Call it in `afterEach` or `afterAll`. */
export function removeTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true, force: true });
}

/** Writes a minimal valid guide (one area, two places, one itinerary) with `overrides`, and returns its directory. */
export function createContentDirectory(overrides: ContentFiles = {}) {
  const contentDirectory = createTemporaryDirectory();
  for (const [file, contents] of Object.entries({ ...MINIMAL_CONTENT, ...overrides })) {
    if (contents === null) continue;
    const filePath = path.join(contentDirectory, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, typeof contents === 'string' || Buffer.isBuffer(contents) ? contents : stringify(contents));
  }
  return contentDirectory;
}

/** Builds the minimal guide with `overrides`. The returned `outputDirectory` is ready to be served. */
export async function buildTestGuide(
  overrides: ContentFiles = {},
  directories: { outputDirectory?: string; builtInDirectory?: string; cacheDirectory?: string } = {},
) {
  const contentDirectory = createContentDirectory(overrides);
  const outputDirectory = directories.outputDirectory ?? createTemporaryDirectory();
  const result = await buildGuide({ ...directories, contentDirectory, outputDirectory });
  return { ...result, contentDirectory, outputDirectory };
}
