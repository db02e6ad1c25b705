import type { Sharp } from 'sharp';

import type { PictureSize } from '../../../src/lib/guide/pictures';
import type { PhotoRef } from '../../../src/lib/guide/schema';

export const PICTURE_SIZES: readonly PictureSize[] = ['cover', 'thumbnail'];

/** A validated scene or photograph. The dimensions in `photoRef` are those of its cover. */
export type Picture = {
  /** The SVG or image file, for error messages. */
  file: string;
  photoRef: PhotoRef;
  /** A hash of the source files that determine the pixels. */
  sourceSha256: string;
  /** Returns the upright image at its original size. */
  loadImage: () => Promise<Sharp>;
};

/** Maps a key to its picture, or to undefined when the picture exists but has errors. */
export type PictureCatalog = ReadonlyMap<string, Picture | undefined>;

export type CatalogEntry = { key: string; file: string; picture: Picture | undefined };
