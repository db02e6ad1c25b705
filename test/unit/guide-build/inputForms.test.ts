import { stringify } from 'yaml';

import { validateContent } from '../../../scripts/guide/validateContent';
import { createContentDirectory, ITINERARY, PLACE, removeTemporaryDirectories } from '../../support/contentDirectory';
import { collectErrors } from './collectErrors';

afterEach(removeTemporaryDirectories);

const PLACE_FILE = 'places/bitez-beach.yaml';
const ITINERARY_FILE = 'itineraries/coast-walk.yaml';
const PLACE_YAML = stringify({ ...PLACE, description: { en: 'Near Gümüşlük.\nShallow.' } });

async function readGuide(overrides) {
  return (await validateContent(createContentDirectory(overrides))).guide;
}

describe('equivalent input', () => {
  it.each([
    ['a BOM', `\uFEFF${PLACE_YAML}`],
    ['CRLF', PLACE_YAML.replaceAll('\n', '\r\n')],
    ['decomposed accents', PLACE_YAML.normalize('NFD')],
    ['a quoted date', PLACE_YAML.replace('2027-01-11', '"2027-01-11"')],
    ['a date as midnight UTC', PLACE_YAML.replace('2027-01-11', '2027-01-11T00:00:00.000Z')],
    ['a YAML 1.1 directive', `%YAML 1.1\n---\n${PLACE_YAML}`],
    ['a block that keeps its final newline', PLACE_YAML.replace('|-', '|')],
  ])('builds the same guide with %s', async (_description, yaml) => {
    expect(await readGuide({ [PLACE_FILE]: yaml })).toEqual(await readGuide({ [PLACE_FILE]: PLACE_YAML }));
  });

  it.each(['09:00', "'09:00'", '9:00', '"9:00"', '09:00:00'])('reads the time %s as 09:00', async (time) => {
    const guide = await readGuide({ [ITINERARY_FILE]: stringify(ITINERARY).replace('09:00', time) });

    expect(guide.itineraries[0].startTime).toBe('09:00');
  });

  it('ignores the metadata files of file managers', async () => {
    const strayFiles = { 'places/.DS_Store': 'x', 'places/._bitez-beach.yaml': 'x', 'artwork/scenes/Thumbs.db': 'x' };

    expect(await readGuide(strayFiles)).toEqual(await readGuide({}));
  });
});

describe('ambiguous or malformed input', () => {
  it.each([
    ['a slashed date', PLACE_YAML.replace('2027-01-11', '01/02/2027'), 'lastChecked: The order of day and month'],
    ['a decimal comma', PLACE_YAML.replace('37.028', '37,028'), 'lat: "37,028" has a decimal comma'],
    ['Latin-1 bytes', Buffer.from(PLACE_YAML, 'latin1'), 'The file is not valid UTF-8'],
    ['UTF-16 bytes', Buffer.from(`\uFEFF${PLACE_YAML}`, 'utf16le'), 'The file is not valid UTF-8'],
    ['a duplicate key', `category: bay\n${PLACE_YAML}`, 'Duplicate key "category" at line 2'],
    ['a bare colon', PLACE_YAML.replace('Bitez Beach', 'Bitez: Beach'), 'quote text that contains ": "'],
    ['a bare comma in braces', `${PLACE_YAML}hoursText: { en: Daily, all year }`, 'a comma ends the value'],
    ['a bare phone number', `${PLACE_YAML}phone: +902520000000`, 'phone: Expected text (put a number in quotes)'],
    ['a second document', `${PLACE_YAML}---\n${PLACE_YAML}`, 'A second YAML document'],
    ['an empty file', '', 'The file is empty'],
  ])('names the cause for %s', async (_description, contents, expectedCause) => {
    expect(await collectErrors({ [PLACE_FILE]: contents })).toEqual([expect.stringContaining(expectedCause)]);
  });

  it.each([
    ['indent with spaces, not tabs', PLACE_YAML.replace('  en: Bitez', '\ten: Bitez')],
    ['replace the no-break space', PLACE_YAML.replace('category: ', 'category:\u00a0')],
    ['remove the Markdown code fence', ['```yaml', PLACE_YAML, '```'].join('\n')],
  ])('advises to %s', async (expectedHint, yaml) => {
    expect(await collectErrors({ [PLACE_FILE]: yaml })).toContainEqual(expect.stringContaining(expectedHint));
  });

  it('does not read 3.000 meters as 3', async () => {
    const yaml = `${stringify(ITINERARY)}    leg: { minutes: 60, meters: 3.000, reason: A rough path }\n`;

    expect(await collectErrors({ [ITINERARY_FILE]: yaml })).toEqual([
      expect.stringContaining('stops[1].leg.meters: "3.000" may have a thousands separator'),
    ]);
  });

  it('does not leave out a place saved with another extension', async () => {
    expect(await collectErrors({ 'places/pier.yaml.txt': PLACE })).toEqual([
      'places/pier.yaml.txt: Unexpected file: places/ holds only .yaml, .yml files',
    ]);
  });

  it.each(['pier.yaml', 'place/pier.yaml'])('does not leave out a place saved as %s', async (file) => {
    expect(await collectErrors({ [file]: PLACE })).toEqual([
      expect.stringContaining(`${file}: Unexpected file: move it to one of areas/, `),
    ]);
  });
});
