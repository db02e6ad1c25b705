import sharp from 'sharp';

import { type ContentReader, hasExtension } from '../content/contentReader';
import { type PhotoContent, photoContentSchema } from '../content/contentSchemas';
import { readEntry } from '../content/readEntries';
import { YAML_EXTENSIONS } from '../content/readYaml';
import { getErrorMessage } from '../errors';
import { computeSha256 } from '../files';
import type { CatalogEntry, Picture } from './picture';

const PHOTO_DIRECTORY = 'photos';
const IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png'];
const MAX_COVER_SIDE_PIXELS = 1200;

export async function readPhotos(reader: ContentReader): Promise<CatalogEntry[]> {
  const files = reader.listFiles(PHOTO_DIRECTORY, [...YAML_EXTENSIONS, ...IMAGE_EXTENSIONS]);
  const entries: CatalogEntry[] = [];
  for (const file of files.filter((candidate) => hasExtension(candidate, YAML_EXTENSIONS))) {
    const { fields, value } = readEntry(reader, file, photoContentSchema);
    // macOS may store a file name with decomposed accents.
    const imageFile = files.find((candidate) => candidate.normalize('NFC') === `${PHOTO_DIRECTORY}/${value?.file}`);
    if (value && !imageFile)
      reader.reportError(file, ['file'], `No JPEG or PNG "${value.file}" in ${PHOTO_DIRECTORY}/`);
    const picture = value && imageFile ? await readPhoto(reader, imageFile, value) : undefined;
    entries.push({ key: fields.id, file, picture });
  }
  return entries;
}

async function readPhoto(reader: ContentReader, file: string, photo: PhotoContent): Promise<Picture | undefined> {
  const bytes = reader.readBytes(file);
  if (!bytes) return undefined;
  try {
    const { format, autoOrient: uprightSize } = await sharp(bytes).metadata();
    if (format !== 'jpeg' && format !== 'png') {
      reader.reportError(file, [], `Expected a JPEG or PNG image, but the format is ${format}`);
      return undefined;
    }
    const scale = Math.min(1, MAX_COVER_SIDE_PIXELS / Math.max(uprightSize.width, uprightSize.height));
    return {
      file,
      photoRef: {
        key: photo.id,
        bundled: photo.bundled,
        width: Math.max(1, Math.round(uprightSize.width * scale)),
        height: Math.max(1, Math.round(uprightSize.height * scale)),
        kind: 'photo',
        author: photo.author,
        license: photo.license,
      },
      sourceSha256: computeSha256(bytes),
      loadImage: async () => sharp(bytes).autoOrient(),
    };
  } catch (error) {
    reader.reportError(file, [], `Cannot decode the image as JPEG or PNG: ${getErrorMessage(error)}`);
    return undefined;
  }
}
