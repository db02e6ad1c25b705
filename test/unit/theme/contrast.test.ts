import { type ColorName, darkColors, darkHues, lightColors, lightHues } from '../../../src/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted', 'primaryContainer'];
const CONTAINERS: ColorName[] = ['verifiedContainer', 'warningContainer', 'dangerContainer'];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [...SURFACES, ...CONTAINERS, 'sea', 'shallows', 'land'],
  textSecondary: [...SURFACES, ...CONTAINERS, 'land'],
  primary: [...SURFACES, ...CONTAINERS],
  verified: [...SURFACES, 'verifiedContainer'],
  warning: [...SURFACES, 'warningContainer'],
  danger: [...SURFACES, 'dangerContainer'],
  favourite: SURFACES,
  onPrimary: ['primary', 'danger', 'verified'],
  onToast: ['toast'],
  toastAction: ['toast'],
};

function parseHexColor(color: string) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getChannelContrast(first: number[], second: number[]) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getContrast(firstColor: string, secondColor: string) {
  return getChannelContrast(parseHexColor(firstColor), parseHexColor(secondColor));
}

test("getContrast agrees with WCAG's reference values", () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors, lightHues],
  ['dark', darkColors, darkHues],
])('the %s palette', (_scheme, colors, hues) => {
  const textPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
    backgrounds.map((background) => [textColor, background]),
  );

  test.each(textPairs)('%s is readable on %s', (textColor, background) => {
    expect(getContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(hues))('the %s hue is readable on every surface', (_name, hue) => {
    const contrasts = SURFACES.map((surface) => getContrast(hue, colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(hues))('onPrimary is readable on the %s hue', (_name, hue) => {
    expect(getContrast(colors.onPrimary, hue)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('onScrim is readable on the scrim over a white picture', () => {
    const [red, green, blue, alpha] = colors.scrim.match(/[\d.]+/g).map(Number);
    const scrimOverWhite = [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));

    expect(getChannelContrast(parseHexColor(colors.onScrim), scrimOverWhite)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface', 'surfaceMuted'])("a control's outline is visible on %s", (background) => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });

  test('every colour that holds or backs text is checked', () => {
    const checkedNames = new Set([...textPairs.flat(), 'onScrim', 'scrim', 'outline']);

    expect(Object.keys(colors).filter((name) => !checkedNames.has(name))).toEqual(['border']);
  });
});
