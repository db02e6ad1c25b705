import type { ContentReader } from '../content/contentReader';
import type { CatalogEntry, PictureCatalog } from './picture';
import { readPhotos } from './readPhotos';
import { readScenes } from './readScenes';

/** Reads the scenes and the photographs, which share one namespace of keys. */
export async function readPictureCatalog(reader: ContentReader): Promise<PictureCatalog> {
  const entriesByKey = new Map<string, CatalogEntry>();
  for (const entry of [...readScenes(reader), ...(await readPhotos(reader))]) {
    const duplicate = entriesByKey.get(entry.key);
    if (duplicate) reader.reportError(entry.file, [], `Duplicate picture name: ${duplicate.file} also has it`);
    else entriesByKey.set(entry.key, entry);
  }
  return new Map([...entriesByKey].map(([key, { picture }]) => [key, picture]));
}
