import type { Manifest } from './manifest';
import type { PictureAssets } from './pictures';
import type { Guide } from './schema';

/** The guide that ships in the install. The build validated it. */
export type BundledGuide = Pick<Manifest, 'version' | 'publishedAt'> & {
  guide: Guide;
  pictureAssets: PictureAssets;
  heroPictureKey: string;
};
