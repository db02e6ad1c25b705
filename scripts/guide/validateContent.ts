import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { type Guide, guideSchema, MAX_PLACE_COUNT } from '../../src/lib/guide/schema';
import { assembleGuide } from './content/assembleGuide';
import { checkEntryReferences, checkPictureReferences } from './content/checkReferences';
import { ContentReader } from './content/contentReader';
import type { Settings } from './content/contentSchemas';
import { type Content, readContent, readSettings, SETTINGS_FILE } from './content/readContent';
import { YAML_EXTENSIONS } from './content/readYaml';
import { checkRoutes } from './content/routes';
import { GuideBuildError } from './errors';
import type { Picture } from './pictures/picture';
import { readPictureCatalog } from './pictures/readPictureCatalog';

export type ValidatedContent = {
  settings: Settings;
  content: Content;
  guide: Guide;
  /** The pictures that the guide or `heroPicture` refers to, sorted by key. */
  pictures: Picture[];
  unusedPictureKeys: string[];
};

/** Reads and checks the content without rendering or writing. Throws a `GuideBuildError` with every error. */
export async function validateContent(contentDirectory: string): Promise<ValidatedContent> {
  if (!existsSync(path.join(contentDirectory, SETTINGS_FILE))) {
    throw new GuideBuildError([{ file: SETTINGS_FILE, message: `No such file in ${contentDirectory}` }]);
  }
  const reader = new ContentReader(contentDirectory);
  const settings = readSettings(reader);
  const content = readContent(reader);
  const catalog = await readPictureCatalog(reader);

  reader.checkMisplacedFiles(YAML_EXTENSIONS, SETTINGS_FILE);
  checkEntryCounts(reader, content);
  checkEntryReferences(reader, content);
  checkPictureReferences(reader, content, settings, catalog);
  checkRoutes(reader, content);
  if (!settings || reader.errors.length > 0) throw new GuideBuildError(reader.errors);

  const guide = v.parse(guideSchema, assembleGuide(content, catalog));
  const usedKeys = new Set([settings.heroPicture, ...listPictureKeys(guide)]);
  const catalogKeys = [...catalog.keys()].sort();
  return {
    settings,
    content,
    guide,
    pictures: catalogKeys.filter((key) => usedKeys.has(key)).flatMap((key) => catalog.get(key) ?? []),
    unusedPictureKeys: catalogKeys.filter((key) => !usedKeys.has(key)),
  };
}

function checkEntryCounts(reader: ContentReader, { areas, places }: Content): void {
  if (areas.length === 0) reader.reportError('areas/', [], 'Expected at least one area');
  if (places.length > MAX_PLACE_COUNT) {
    reader.reportError('places/', [], `Expected at most ${MAX_PLACE_COUNT} places, but found ${places.length}`);
  }
}

function listPictureKeys(guide: Guide): string[] {
  const photoRefs = [
    ...guide.places.flatMap(({ photos }) => photos),
    ...guide.itineraries.flatMap(({ photo }) => photo ?? []),
  ];
  return photoRefs.map(({ key }) => key);
}
