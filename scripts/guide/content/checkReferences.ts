import { findReferenceErrors, type GuideEntries } from '../../../src/lib/guide/references';
import type { FieldPath } from '../errors';
import type { PictureCatalog } from '../pictures/picture';
import type { ContentReader } from './contentReader';
import type { Settings } from './contentSchemas';
import { type Content, SETTINGS_FILE } from './readContent';

export function checkEntryReferences(reader: ContentReader, content: Content): void {
  const guideEntries: GuideEntries = {
    areas: content.areas.map(({ fields }) => fields),
    places: content.places.map(({ fields }) => fields),
    sources: content.sources.map(({ fields }) => fields),
    events: content.events.map(({ fields }) => fields),
    undatedEvents: content.undatedEvents.map(({ fields }) => fields),
    practicalTopics: content.practicalTopics.map(({ fields }) => fields),
    itineraries: content.itineraries.map(({ fields }) => fields),
  };
  for (const { path, message } of findReferenceErrors(guideEntries)) {
    const [collection, entryIndex, ...fieldPath] = path;
    reader.reportError(content[collection][entryIndex]?.file ?? collection, fieldPath, message);
  }
}

export function checkPictureReferences(
  reader: ContentReader,
  content: Content,
  settings: Settings | undefined,
  catalog: PictureCatalog,
): void {
  function checkPictureKey(file: string, fieldPath: FieldPath, key: unknown): void {
    if (typeof key !== 'string' || catalog.has(key)) return;
    const expectedFiles = `artwork/scenes/${key}.svg or photos/${key}.yaml`;
    reader.reportError(file, fieldPath, `Unknown picture "${key}": expected ${expectedFiles}`);
  }

  for (const { file, fields } of content.places) {
    if (!Array.isArray(fields.pictures)) continue;
    fields.pictures.forEach((key, index) => checkPictureKey(file, ['pictures', index], key));
  }
  for (const { file, fields } of content.itineraries) checkPictureKey(file, ['picture'], fields.picture);

  if (!settings) return;
  checkPictureKey(SETTINGS_FILE, ['heroPicture'], settings.heroPicture);
  if (catalog.get(settings.heroPicture)?.photoRef.bundled === false) {
    reader.reportError(SETTINGS_FILE, ['heroPicture'], `"${settings.heroPicture}" must have bundled: true`);
  }
}
