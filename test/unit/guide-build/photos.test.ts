import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {
  buildTestGuide,
  createTemporaryDirectory,
  PLACE,
  removeTemporaryDirectories,
  SETTINGS,
} from '../../support/contentDirectory';
import { collectErrors } from './collectErrors';

afterEach(removeTemporaryDirectories);

const PHOTO = { file: 'IMG_01.JPG', author: 'Deniz Kaya', license: 'CC BY 4.0', bundled: true };
const COVER_PATH = 'pictures/pier-cover.webp';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function createPhotoFiles(image, photoFields = {}) {
  return {
    'places/bitez-beach.yaml': { ...PLACE, pictures: ['pier'] },
    'photos/pier.yaml': { ...PHOTO, ...photoFields },
    'photos/IMG_01.JPG': await image.toBuffer(),
  };
}

async function buildCover(image) {
  const { outputDirectory } = await buildTestGuide(await createPhotoFiles(image));
  return sharp(readFileSync(path.join(outputDirectory, COVER_PATH)));
}

describe('a photograph', () => {
  it('is listed with its author, licence and cover size', async () => {
    const { guide } = await buildTestGuide(await createPhotoFiles(createImage(2400, 1800).jpeg()));

    expect(guide.places[1].photos).toEqual([
      {
        key: 'pier',
        kind: 'photo',
        bundled: true,
        width: 1200,
        height: 900,
        author: 'Deniz Kaya',
        license: 'CC BY 4.0',
      },
    ]);
  });

  it('takes its upright dimensions from the EXIF orientation', async () => {
    const cover = await buildCover(createImage(2400, 1800).withMetadata({ orientation: 6 }).jpeg());

    expect(await cover.metadata()).toMatchObject({ width: 900, height: 1200 });
  });

  it('has its pixels rotated by the EXIF orientation', async () => {
    const redTop = createImage(100, 50).extend({ top: 50, background: 'red' });

    const cover = await buildCover(redTop.withMetadata({ orientation: 3 }).jpeg());

    const [topLeftRed] = await cover.raw().toBuffer();
    expect(topLeftRed).toBeLessThan(20);
  });

  it('is not enlarged', async () => {
    const cover = await buildCover(createImage(600, 400).png());

    expect(await cover.metadata()).toMatchObject({ width: 600, height: 400 });
  });

  it('loses its metadata', async () => {
    const image = createImage(600, 400).withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 1/1 0/1' } });

    const cover = await buildCover(image.jpeg());

    expect((await cover.metadata()).exif).toBeUndefined();
  });

  it('goes only to the upload bundle when it is remote', async () => {
    const builtInDirectory = createTemporaryDirectory();
    const files = await createPhotoFiles(createImage(600, 400).jpeg(), { bundled: false });

    const { outputDirectory } = await buildTestGuide(files, { builtInDirectory });

    expect(existsSync(path.join(outputDirectory, COVER_PATH))).toBe(true);
    expect(existsSync(path.join(builtInDirectory, COVER_PATH))).toBe(false);
  });
});

describe('validation', () => {
  it.each([
    ['no licence', { 'photos/pier.yaml': { ...PHOTO, license: undefined } }, 'license: Missing required key'],
    ['a missing image', { 'photos/IMG_01.JPG': null }, 'file: No JPEG or PNG "IMG_01.JPG" in photos/'],
    ['a path as its file', { 'photos/pier.yaml': { ...PHOTO, file: '../a.jpg' } }, 'without a directory'],
    ['bytes that are no image', { 'photos/IMG_01.JPG': 'text' }, 'Cannot decode the image'],
    ['the name of a scene', { 'photos/shore.yaml': PHOTO }, 'Duplicate picture name: artwork/scenes/shore.svg'],
  ])('rejects a photograph with %s', async (_description, overrides, expectedError) => {
    const files = await createPhotoFiles(createImage(60, 40).jpeg());

    expect(await collectErrors({ ...files, ...overrides })).toEqual([expect.stringContaining(expectedError)]);
  });

  it('rejects a truncated image', async () => {
    const files = await createPhotoFiles(createImage(1200, 800).jpeg());
    files['photos/IMG_01.JPG'] = files['photos/IMG_01.JPG'].subarray(0, 2000);

    expect(await collectErrors(files)).toEqual([expect.stringContaining('photos/IMG_01.JPG: Cannot render')]);
  });

  it('rejects a remote hero picture', async () => {
    const files = await createPhotoFiles(createImage(60, 40).jpeg(), { bundled: false });

    expect(await collectErrors({ ...files, 'guide.yaml': { ...SETTINGS, heroPicture: 'pier' } })).toEqual([
      'guide.yaml: heroPicture: "pier" must have bundled: true',
    ]);
  });

  it('rejects bundled pictures of 5 MB or more', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 100 };
    const files = await createPhotoFiles(sharp({ create: { width: 1200, height: 1200, channels: 3, noise } }).png());
    const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
    for (const key of keys) files[`photos/${key}.yaml`] = PHOTO;
    files['places/bitez-beach.yaml'] = { ...PLACE, pictures: keys };

    expect(await collectErrors(files)).toEqual([expect.stringContaining('expected less than 5000000')]);
  });
});
