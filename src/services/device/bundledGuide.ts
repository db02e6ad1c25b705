import guide from '../../../assets/guide/guide.json';
import manifest from '../../../assets/guide/manifest.json';
import { heroPictureKey, pictureAssets } from '../../../assets/guide/pictureAssets';
import type { BundledGuide } from '../../lib/guide/bundledGuide';
import type { Guide } from '../../lib/guide/schema';

export const bundledGuide: BundledGuide = {
  version: manifest.version,
  publishedAt: manifest.publishedAt,
  // guide:build validated this file against guideSchema.
  guide: guide as Guide,
  pictureAssets,
  heroPictureKey,
};
