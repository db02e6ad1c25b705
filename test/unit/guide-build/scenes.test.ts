import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {
  buildTestGuide,
  createSvg,
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../../support/contentDirectory';
import { collectErrors } from './collectErrors';

afterEach(removeTemporaryDirectories);

const SCENE_FILE = 'artwork/scenes/shore.svg';

async function renderScene(overrides, size, directories = {}) {
  const { outputDirectory } = await buildTestGuide(overrides, directories);
  return readFileSync(path.join(outputDirectory, `pictures/shore-${size}.webp`));
}

async function getStrongestChannel(bytes) {
  const means = (await sharp(bytes).stats()).channels.map(({ mean }) => mean);
  return ['red', 'green', 'blue'][means.indexOf(Math.max(...means))];
}

describe('rendering', () => {
  it.each([
    ['cover', 1200, 800],
    ['thumbnail', 256, 256],
  ])('writes the %s as a %ix%i WebP', async (size, width, height) => {
    expect(await sharp(await renderScene({}, size)).metadata()).toMatchObject({ format: 'webp', width, height });
  });

  it('draws a shared symbol', async () => {
    expect(await getStrongestChannel(await renderScene({}, 'cover'))).toBe('blue');
  });

  it("applies a symbol file's CSS for the scene's root class", async () => {
    const overrides = {
      'artwork/symbols/palette.svg': createSvg('<style>.dusk .sky { fill: #f00 }</style>'),
      [SCENE_FILE]: createSvg('<rect class="sky" fill="#00f" width="1200" height="800"/>').replace(
        '>',
        ' class="dusk">',
      ),
    };

    expect(await getStrongestChannel(await renderScene(overrides, 'cover'))).toBe('red');
  });

  it('crops the thumbnail to the centred square', async () => {
    const scene = createSvg('<use href="#sea"/><rect x="200" width="800" height="800" fill="#f00"/>');

    const { channels } = await sharp(await renderScene({ [SCENE_FILE]: scene }, 'thumbnail')).stats();

    expect(channels[2].mean).toBeLessThan(5);
  });
});

describe('the render cache', () => {
  let cacheDirectory;

  beforeEach(async () => {
    cacheDirectory = createTemporaryDirectory();
    await buildTestGuide({}, { cacheDirectory });
    for (const fileName of readdirSync(cacheDirectory)) writeFileSync(path.join(cacheDirectory, fileName), 'cached');
  });

  it('supplies an unchanged scene', async () => {
    expect(String(await renderScene({}, 'cover', { cacheDirectory }))).toBe('cached');
  });

  it('does not supply a scene whose symbol changed', async () => {
    const symbols = createSvg('<defs><rect id="sea" width="1200" height="800" fill="#0f0"/></defs>');

    const bytes = await renderScene({ 'artwork/symbols/water.svg': symbols }, 'cover', { cacheDirectory });

    expect(await getStrongestChannel(bytes)).toBe('green');
  });
});

describe('validation', () => {
  it.each([
    ['an unclosed element', createSvg('\n<g>'), 'Malformed SVG near line 2'],
    ['an empty file', '', 'Malformed SVG'],
    ['no namespace', '<svg viewBox="0 0 1200 800"/>', 'Expected the root element'],
    ['another viewBox', createSvg('').replace('800', '600'), 'viewBox: Expected "0 0 1200 800"'],
    ['an unknown symbol', createSvg('<use href="#gulet"/>'), 'Unknown symbol "#gulet"'],
    ['an unknown gradient', createSvg('<rect fill="url(#sky)"/>'), 'Unknown symbol "#sky"'],
    ['the id of a shared symbol', createSvg('<g id="sea"/>'), 'Duplicate id "sea": artwork/symbols/water.svg'],
    ['text', createSvg('<text>Bitez</text>'), '<text> at line 1 is not rendered'],
  ])('rejects a scene with %s', async (_description, svg, expectedError) => {
    expect(await collectErrors({ [SCENE_FILE]: svg })).toEqual([
      expect.stringContaining(`${SCENE_FILE}: ${expectedError}`),
    ]);
  });

  it('reports a malformed symbol file once, not in each scene that uses it', async () => {
    expect(await collectErrors({ 'artwork/symbols/water.svg': '<svg' })).toEqual([
      expect.stringContaining('artwork/symbols/water.svg: Malformed SVG'),
    ]);
  });
});
