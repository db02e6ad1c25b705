import guide from '../../../assets/guide/guide.json';
import { findOpeningConflict } from '../../../src/lib/checks/openingHours';
import { CATEGORIES, HALF_DAY_MINUTES } from '../../../src/lib/guide/schema';
import { computeTimeline } from '../../../src/lib/plan/timeline';
import { LANGUAGES } from '../../../src/lib/text/languages';
import { addCalendarDays } from '../../../src/lib/time/calendarDate';

const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index));

const getIds = (entries) => entries.map(({ id }) => id);
const getPlace = (placeId) => guide.places.find(({ id }) => id === placeId);
const countSentences = (text) => [...new Intl.Segmenter('en', { granularity: 'sentence' }).segment(text)].length;

/** Returns every localized text nested in `value`. */
function collectTexts(value) {
  if (typeof value !== 'object') return [];
  return 'en' in value ? [value] : Object.values(value).flatMap(collectTexts);
}

/** Returns the kinds of conflict between the stops of `itinerary` and their opening hours on `date`. */
function findConflictKinds(itinerary, date) {
  const { visits } = computeTimeline(itinerary);
  return itinerary.stops.flatMap(({ placeId }, index) => {
    const { openingHours } = getPlace(placeId);
    const conflict = openingHours && findOpeningConflict(openingHours, date, visits[index]);
    return conflict ? [conflict.kind] : [];
  });
}

describe('places', () => {
  test('there are at least 105', () => {
    expect(guide.places.length).toBeGreaterThanOrEqual(105);
  });

  test.each(CATEGORIES)('the %s category has at least 6', (category) => {
    expect(guide.places.filter((place) => place.category === category).length).toBeGreaterThanOrEqual(6);
  });

  test.each(['beach', 'transport'])('every beach and bay has %s guidance', (kind) => {
    const beachesAndBays = guide.places.filter(({ category }) => category === 'beach' || category === 'bay');
    expect(getIds(beachesAndBays.filter(({ guidance }) => !guidance.some((block) => block.kind === kind)))).toEqual([]);
  });
});

describe('texts', () => {
  test.each(LANGUAGES)('every text exists in %s', (language) => {
    expect(collectTexts(guide).filter((text) => !text[language])).toEqual([]);
  });

  test('no English description of a place has more than four sentences', () => {
    expect(getIds(guide.places.filter(({ description }) => countSentences(description.en) > 4))).toEqual([]);
  });
});

describe('pictures', () => {
  test('every place has a bundled picture', () => {
    expect(getIds(guide.places.filter(({ photos }) => !photos.some((photo) => photo.bundled)))).toEqual([]);
  });

  test('every itinerary has a bundled picture', () => {
    expect(getIds(guide.itineraries.filter(({ photo }) => !photo?.bundled))).toEqual([]);
  });

  test('the places show at least 60 distinct scenes', () => {
    const scenes = guide.places.flatMap(({ photos }) => photos).filter(({ kind }) => kind === 'illustration');
    expect(new Set(scenes.map(({ key }) => key)).size).toBeGreaterThanOrEqual(60);
  });
});

describe('itineraries', () => {
  test('there are six', () => {
    expect(guide.itineraries).toHaveLength(6);
  });

  test('every half day is a walk', () => {
    const halfDays = guide.itineraries.filter(({ totalMinutes }) => totalMinutes <= HALF_DAY_MINUTES);
    expect(new Set(halfDays.map(({ mode }) => mode))).toEqual(new Set(['walk']));
  });

  test('they start in at least four areas', () => {
    expect(new Set(guide.itineraries.map(({ startAreaId }) => startAreaId)).size).toBeGreaterThanOrEqual(4);
  });

  test.each(guide.itineraries.filter(({ mode }) => mode === 'drive'))('$id stops at a restaurant', ({ stops }) => {
    expect(stops.map(({ placeId }) => getPlace(placeId).category)).toContain('restaurant');
  });

  test.each(guide.itineraries)('$id keeps to the opening hours of its stops on their open days', (itinerary) => {
    const conflictKinds = DATES_OF_2027.flatMap((date) => findConflictKinds(itinerary, date));
    expect(conflictKinds.filter((kind) => kind !== 'closedThatDay')).toEqual([]);
  });
});
