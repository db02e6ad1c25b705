export type PictureSize = 'cover' | 'thumbnail';

/** Maps a `PhotoRef.key` to the bundler's asset id for each size. */
export type PictureAssets = Readonly<Record<string, Record<PictureSize, number>>>;

/** Returns the picture's path relative to the manifest. */
export function getPicturePath(key: string, size: PictureSize): string {
  return `pictures/${key}-${size}.webp`;
}
