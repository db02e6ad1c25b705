import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { Sharp, WebpOptions } from 'sharp';

import { getPicturePath, type PictureSize } from '../../../src/lib/guide/pictures';
import { type ContentError, getErrorMessage, throwIfErrors } from '../errors';
import { computeSha256, type FileMap, readFileIfExists, writeFiles } from '../files';
import { type Picture, PICTURE_SIZES } from './picture';

const THUMBNAIL_SIDE_PIXELS = 256;

// Flat shapes stay crisp at a quality that would blur a photograph, and the install holds about 100 scenes.
const ILLUSTRATION_QUALITY: Record<PictureSize, number> = { cover: 50, thumbnail: 70 };
const PHOTO_QUALITY = 78;

type Encoding = { width: number; height: number; webpOptions: WebpOptions };

/** Hashes everything that determines the output file. Unlike the file's own hash, it is the same on every CPU. */
export function computeInputSha256(picture: Picture, size: PictureSize): string {
  return computeSha256(JSON.stringify([picture.sourceSha256, getEncoding(picture, size)]));
}

/** Returns both sizes of each picture by path. Files found in `cacheDirectory` are not rendered again. */
export async function renderPictures(pictures: readonly Picture[], cacheDirectory?: string): Promise<FileMap> {
  const files: FileMap = new Map();
  const errors: ContentError[] = [];
  const queue = pictures.values();

  async function drainQueue(): Promise<void> {
    for (const picture of queue) {
      try {
        for (const [filePath, bytes] of await renderPicture(picture, cacheDirectory)) files.set(filePath, bytes);
      } catch (error) {
        errors.push({ file: picture.file, message: `Cannot render the picture: ${getErrorMessage(error)}` });
      }
    }
  }

  // resvg and sharp work on the libuv thread pool, so these consumers of one queue run in parallel.
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
  throwIfErrors(errors);
  return files;
}

async function renderPicture(picture: Picture, cacheDirectory?: string): Promise<FileMap> {
  const files: FileMap = new Map();
  let image: Sharp | undefined;
  for (const size of PICTURE_SIZES) {
    const cacheFileName = `${computeInputSha256(picture, size)}.webp`;
    let bytes = cacheDirectory ? readFileIfExists(path.join(cacheDirectory, cacheFileName)) : undefined;
    if (!bytes) {
      image ??= await picture.loadImage();
      const { width, height, webpOptions } = getEncoding(picture, size);
      // sharp crops around the centre, converts to sRGB and drops all metadata by default.
      bytes = await image.clone().resize(width, height).webp(webpOptions).toBuffer();
      if (cacheDirectory) writeFiles(cacheDirectory, new Map([[cacheFileName, bytes]]));
    }
    files.set(getPicturePath(picture.photoRef.key, size), bytes);
  }
  return files;
}

function getEncoding({ photoRef }: Picture, size: PictureSize): Encoding {
  const quality = photoRef.kind === 'photo' ? PHOTO_QUALITY : ILLUSTRATION_QUALITY[size];
  // smartSubsample keeps the edges between saturated colours free of chroma fringes.
  const webpOptions = { quality, smartSubsample: true, effort: 6 };
  return size === 'cover'
    ? { width: photoRef.width, height: photoRef.height, webpOptions }
    : { width: THUMBNAIL_SIDE_PIXELS, height: THUMBNAIL_SIDE_PIXELS, webpOptions };
}
