import { validateContent } from '../../../scripts/guide/validateContent';
import {
  createTemporaryDirectory,
  ITINERARY,
  PLACE,
  removeTemporaryDirectories,
  SETTINGS,
} from '../../support/contentDirectory';
import { collectErrors } from './collectErrors';

afterEach(removeTemporaryDirectories);

const PLACE_FILE = 'places/bitez-beach.yaml';
const ITINERARY_FILE = 'itineraries/coast-walk.yaml';
const [FIRST_STOP, SECOND_STOP] = ITINERARY.stops;
const EVENT = {
  kind: 'festival',
  title: { en: 'Regatta' },
  startDate: '2027-05-02',
  endDate: '2027-05-03',
  sourceIds: ['survey'],
};

describe('a place', () => {
  it.each([
    ['missing English', { name: { de: 'Strand' } }, 'name.en: Missing English text'],
    ['an unknown language', { name: { en: 'Beach', zh: '海滩' } }, 'name.zh: Unknown key'],
    ['a long name', { name: { en: 'a'.repeat(61) } }, 'name.en: Expected at most 60 characters, but received 61'],
    ['an id key', { id: 'other' }, 'id: Unknown key: the file name is the id'],
    ['a key without a value', { phone: null }, 'phone: The key has no value'],
    ['no coordinate source', { coordinateSource: undefined }, 'coordinateSource: Missing required key'],
    ['an unknown category', { category: 'cove' }, 'category: Expected one of ("beach" | "bay"'],
    ['an unknown area', { areaId: 'kos' }, 'areaId: Unknown id "kos": no such entry in areas'],
    ['an unknown picture', { pictures: ['pier'] }, 'pictures[0]: Unknown picture "pier"'],
    ['a latitude outside the region', { lat: 41 }, 'lat: 41 is outside the region; expected 36.8 to 37.35'],
    ['a visit of 62 minutes', { defaultVisitMinutes: 62 }, 'defaultVisitMinutes: Expected a multiple of 5'],
    [
      'guidance without a source',
      { guidance: [{ kind: 'beach', text: { en: 'Sand.' } }] },
      'guidance[0].sourceIds: Missing source',
    ],
    [
      'a verified facility without a source',
      { facilities: [{ type: 'showers', verified: true }] },
      'facilities[0].sourceId: A verified facility requires a sourceId',
    ],
    [
      'a facility listed twice',
      { facilities: Array(2).fill({ type: 'shade', verified: false }) },
      'facilities[1]: Duplicate facility type',
    ],
  ])('is rejected for %s', async (_description, fields, expectedError) => {
    expect(await collectErrors({ [PLACE_FILE]: { ...PLACE, ...fields } })).toEqual([
      expect.stringContaining(`${PLACE_FILE}: ${expectedError}`),
    ]);
  });

  it('is rejected for swapped coordinates', async () => {
    expect(await collectErrors({ [PLACE_FILE]: { ...PLACE, lat: 27.38, lon: 37.03 } })).toContain(
      `${PLACE_FILE}: lat: lat and lon are swapped; expected lat: 37.03 and lon: 27.38`,
    );
  });

  it('is rejected when its id exists as .yaml and .yml', async () => {
    expect(await collectErrors({ 'places/bitez-beach.yml': PLACE })).toEqual([
      'places/bitez-beach.yml: id: Duplicate id "bitez-beach" in places',
    ]);
  });

  it('is rejected when its file name is not an id', async () => {
    expect(await collectErrors({ 'places/New Beach.yaml': PLACE })).toEqual([
      expect.stringContaining('places/New Beach.yaml: id: The file name is the id. Expected lowercase letters'),
    ]);
  });
});

describe('an itinerary', () => {
  const withStops = (...stops) => ({ [ITINERARY_FILE]: { ...ITINERARY, stops } });

  it('is rejected when it takes more than 9 hours', async () => {
    const leg = { minutes: 31, reason: 'A rough path' };

    expect(await collectErrors(withStops({ ...FIRST_STOP, visitMinutes: 480 }, { ...SECOND_STOP, leg }))).toEqual([
      `${ITINERARY_FILE}: stops: Visits and legs take 541 minutes; the limit is 540 minutes (9 hours)`,
    ]);
  });

  it('is rejected when its first stop has a leg', async () => {
    expect(await collectErrors(withStops({ ...FIRST_STOP, leg: { minutes: 5, reason: 'Stairs' } }))).toEqual([
      `${ITINERARY_FILE}: stops[0].leg: The first stop has no inbound leg; remove the key`,
    ]);
  });

  it.each(['bitez-beach', 'aquarium-bay'])('requires a bundled leg when %s is boat-only', async (placeId) => {
    expect(await collectErrors({ [`places/${placeId}.yaml`]: { ...PLACE, isBoatOnly: true } })).toEqual([
      `${ITINERARY_FILE}: stops[1].leg: Missing leg: "${placeId}" is boat-only and has no land estimate`,
    ]);
  });
});

describe('an event', () => {
  it.each([
    ['an end before its start', { endDate: '2027-05-01' }, 'endDate: endDate is before startDate'],
    ['a date that does not exist', { startDate: '2027-02-30' }, 'startDate: Expected an existing date'],
    ['no source', { sourceIds: undefined }, 'sourceIds: Expected at least one source id'],
    ['no kind', { kind: undefined }, 'kind: Missing required key'],
  ])('is rejected for %s', async (_description, fields, expectedError) => {
    expect(await collectErrors({ 'events/regatta.yaml': { ...EVENT, ...fields } })).toEqual([
      expect.stringContaining(`events/regatta.yaml: ${expectedError}`),
    ]);
  });
});

describe('the content directory', () => {
  it('is rejected without guide.yaml', async () => {
    await expect(validateContent(createTemporaryDirectory())).rejects.toThrow('guide.yaml: No such file in');
  });

  it('is rejected when publishedAt has no zone', async () => {
    expect(await collectErrors({ 'guide.yaml': { ...SETTINGS, publishedAt: '2027-01-11T09:00:00' } })).toEqual([
      expect.stringContaining('guide.yaml: publishedAt: Expected an existing date and time with a zone'),
    ]);
  });

  it('has every error reported in one run', async () => {
    const errors = await collectErrors({
      [PLACE_FILE]: { ...PLACE, colour: 'blue', rating: 5, name: { de: 'Strand' }, sourceIds: ['lost'] },
      [ITINERARY_FILE]: { ...ITINERARY, title: {}, stops: [{ ...FIRST_STOP, visitMinutes: 480 }, SECOND_STOP] },
    });

    expect(errors.map((error) => error.split(': ', 2).join(': '))).toEqual([
      `${ITINERARY_FILE}: title.en`,
      `${ITINERARY_FILE}: stops`,
      `${PLACE_FILE}: colour`,
      `${PLACE_FILE}: rating`,
      `${PLACE_FILE}: name.en`,
      `${PLACE_FILE}: sourceIds[0]`,
    ]);
  });

  it('has no reference error reported for an entry that exists but does not parse', async () => {
    expect(await collectErrors({ 'sources/survey.yaml': 'title: [' })).toEqual([
      expect.stringContaining('sources/survey.yaml: Invalid YAML'),
    ]);
  });
});
