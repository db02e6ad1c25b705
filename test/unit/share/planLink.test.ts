import * as fc from 'fast-check';

import { moveStop, setManualLeg, updateStop } from '../../../src/lib/plan/editPlan';
import { findPlanErrors } from '../../../src/lib/plan/findPlanErrors';
import { createPlanLink, MAX_LINK_BYTES, MAX_MESSAGE_LENGTH, parsePlanLink } from '../../../src/lib/share/planLink';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';
import { planArbitrary } from './planArbitrary';

const plan = createFixturePlan();
const { url } = createPlanLink(plan);

const mapStops = (source, getChanges) => ({
  ...source,
  stops: source.stops.map((stop) => ({ ...stop, ...getChanges(stop) })),
});
const roundTrip = (source, options = {}) => parsePlanLink(createPlanLink(source, options).url);
const createFullPlan = (stopChanges) => mapStops(createFixturePlan(Array(15).fill('castle')), () => stopChanges);

describe('round trip', () => {
  test('every valid plan fits the link and survives, but for notes reported as omitted', () => {
    fc.assert(
      fc.property(planArbitrary, (source) => {
        const link = createPlanLink(source, { language: 'ru' });
        expect(Buffer.byteLength(link.url)).toBeLessThanOrEqual(MAX_LINK_BYTES);
        expect(parsePlanLink(link.url)).toEqual(
          mapStops(source, (stop) => ({ id: expect.any(String), note: link.areNotesOmitted ? '' : stop.note })),
        );
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  test('the date does not shift with the device zone', () => {
    expect(roundTrip({ ...plan, date: '2027-07-10' }).date).toBe('2027-07-10');
  });

  test('markup and line breaks stay text', () => {
    const note = '</script>\n"Fisch" & \\Brot\r\n';
    const sharedPlan = roundTrip({ ...updateStop(plan, plan.stops[0].id, { note }), title: 'Meer & Burg <3' });
    expect([sharedPlan.title, sharedPlan.stops[0].note]).toEqual(['Meer & Burg <3', note]);
  });

  test('a reordered plan keeps its order, notes and legs', () => {
    const annotatedPlan = mapStops(plan, (stop) => ({ note: `At ${stop.placeId}` }));
    const { stops } = roundTrip(moveStop(annotatedPlan, 2, 0, fixtureGuideIndex));
    expect(stops.map((stop) => [stop.placeId, stop.note, stop.travelMinutesFromPrev])).toEqual([
      ['theatre', 'At theatre', undefined],
      ['castle', 'At castle', 20],
      ['mausoleum', 'At mausoleum', 15],
    ]);
  });

  test('a boat leg keeps its entered minutes', () => {
    const boatPlan = createFixturePlan(['marina', 'orak-island']);
    expect(roundTrip(setManualLeg(boatPlan, boatPlan.stops[1].id, 75)).stops[1]).toMatchObject({
      travelMinutesFromPrev: 75,
      travelSource: 'manual',
      placeSnapshot: { isBoatOnly: true },
    });
  });

  test('each import has new stop ids', () => {
    const stopIds = [plan, parsePlanLink(url), parsePlanLink(url)].flatMap(({ stops }) => stops.map(({ id }) => id));
    expect(new Set(stopIds).size).toBe(9);
  });

  test("names are sent in English and the sender's language only", () => {
    expect(roundTrip(plan, { language: 'tr' }).stops[0].placeSnapshot.name).toEqual({
      en: 'Bodrum Castle',
      tr: 'Bodrum Kalesi',
    });
  });

  test('whitespace that takes a title past the limit is trimmed', () => {
    expect(roundTrip({ ...plan, title: `Old town${' '.repeat(9000)}` }).title).toBe('Old town');
  });
});

describe('link form', () => {
  test('the default uses the app scheme', () => {
    expect(url).toMatch(/^meltem:\/\/plan\/[\w-]+$/);
  });

  test.each(['https://example.org', 'https://example.org/'])(
    'the base URL %s gets the plan as a fragment',
    (baseUrl) => {
      expect(createPlanLink(plan, { baseUrl }).url).toBe(url.replace('meltem://plan/', 'https://example.org/plan#'));
    },
  );

  test('the https form parses', () => {
    expect(roundTrip(plan, { baseUrl: 'https://example.org/meltem' }).title).toBe('Old town');
  });

  test('a plan outside the limits is refused', () => {
    expect(() => createPlanLink({ ...plan, stops: [] })).toThrow(RangeError);
  });

  test('a base URL that leaves no room is refused', () => {
    expect(() => createPlanLink(plan, { baseUrl: `https://example.org/${'a'.repeat(8192)}` })).toThrow('baseUrl');
  });
});

describe('size', () => {
  test('notes that fit are included', () => {
    expect(createPlanLink(createFullPlan({ note: 'Bring water' })).areNotesOmitted).toBe(false);
  });

  test('notes that do not fit are reported as omitted', () => {
    expect(createPlanLink(createFullPlan({ note: '海'.repeat(500) })).areNotesOmitted).toBe(true);
  });

  test('includeNotes false leaves the notes out', () => {
    const link = createPlanLink(createFullPlan({ note: 'Private' }), { includeNotes: false });
    expect([link.areNotesOmitted, parsePlanLink(link.url).stops[0].note]).toEqual([true, '']);
  });

  test('a plan without notes reports none as omitted', () => {
    expect(createPlanLink(plan, { includeNotes: false }).areNotesOmitted).toBe(false);
  });

  test('the longest English and Chinese names both survive', () => {
    const name = { en: 'a'.repeat(60), 'zh-Hans': '海'.repeat(60) };
    const source = createFullPlan({ placeId: 'a'.repeat(40), placeSnapshot: { name, lat: 37.12345, lon: 27.12345 } });
    expect(roundTrip(source, { language: 'zh-Hans' }).stops[14].placeSnapshot.name).toEqual(name);
  });

  test.each([
    ['emoji', '😀'],
    ['control characters', '\u0001'],
    ['lone high surrogates', '\ud800'],
    ['lone low surrogates', '\udc00'],
  ])('the largest plan in %s fits with a base URL of 250 characters', (_script, character) => {
    const name = { en: character.repeat(60), 'zh-Hans': character.repeat(60) };
    const source = {
      ...createFullPlan({
        placeId: 'a'.repeat(40),
        visitMinutes: 480,
        note: character.repeat(500),
        travelMinutesFromPrev: 999_999,
        travelMeters: 99_999_999,
        travelSource: 'estimate',
        placeSnapshot: { name, lat: -89.12345678901234, lon: -179.12345678901235, isBoatOnly: false },
      }),
      title: '\u0001'.repeat(80),
      date: '2027-07-10',
      returnTime: '18:00',
      startAreaId: 'a'.repeat(40),
      mode: 'drive',
    };
    const link = createPlanLink(source, { language: 'zh-Hans', baseUrl: 'https://example.org/'.padEnd(250, 'a') });
    expect(Buffer.byteLength(link.url)).toBeLessThanOrEqual(MAX_LINK_BYTES);
    expect(parsePlanLink(link.url).stops).toHaveLength(15);
  });
});

describe('pasted text', () => {
  const otherUrl = createPlanLink({ ...plan, title: 'Another plan' }).url;

  test.each(['.', ')', '_', '-', '!\nSee you', '。谢谢', '?utm=1', ' meltem://plan/example'])(
    'a link followed by %j is found',
    (suffix) => {
      expect(parsePlanLink(`Old town\n09:00 Bodrum Castle\n(${url}${suffix}`).title).toBe('Old town');
    },
  );

  test.each([
    ['line feeds', '\n'],
    ['CRLF', '\r\n'],
    ['spaces', ' '],
    ['the quote marks of an email reply', '\n> '],
    ['zero-width spaces', '\u200b'],
    ['soft hyphens', '\u00ad'],
  ])('a link that was wrapped with %s is found', (_description, separator) => {
    const wrappedUrl = url.match(/.{1,72}/g).join(separator);
    expect(parsePlanLink(`${wrappedUrl}\nSee you there`)?.title).toBe('Old town');
  });

  test('a link that was wrapped after a hyphen or an underscore is found', () => {
    const title = '??????>>>>>>';
    const wrappedUrl = createPlanLink({ ...plan, title }).url.replace(/[-_]/g, '$&\n');
    expect(parsePlanLink(wrappedUrl)?.title).toBe(title);
  });

  test('links in the title and notes are passed over', () => {
    expect(parsePlanLink(`meltem://plan/x\nhttps://example.org/plan#top\n${otherUrl}\n${url}`).title).toBe('Old town');
  });

  test('a cut link does not fall back to a link in a note', () => {
    expect(parsePlanLink(`${otherUrl}\n${url.slice(0, -20)}`)).toBeNull();
  });

  test('text past the length limit is refused', () => {
    expect(parsePlanLink(url.padEnd(MAX_MESSAGE_LENGTH + 1))).toBeNull();
  });
});

describe('invalid links', () => {
  const stopTuple = ['castle', 60, '', null, null, 'estimate', 37.03, 27.43, null, 'Bodrum Castle', null];
  const planTuple = [1, 'en', 'Old town', null, '09:00', null, 'bodrum-town', 'walk', [stopTuple]];
  const toUrl = (json) => `meltem://plan/${Buffer.from(JSON.stringify(json)).toString('base64url')}`;
  const withStopField = (index, value) => planTuple.with(8, [stopTuple.with(index, value)]);

  test('the unmodified version 1 payload parses', () => {
    expect(parsePlanLink(toUrl(planTuple)).stops[0].placeId).toBe('castle');
  });

  test.each([
    ['an unknown version', planTuple.with(0, 2)],
    ['an unknown language', planTuple.with(1, '__proto__')],
    ['a blank title', planTuple.with(2, ' ')],
    ['a title of 81 characters', planTuple.with(2, 'a'.repeat(81))],
    ['a date that does not exist', planTuple.with(3, '2027-02-30')],
    ['a start time of 24:00', planTuple.with(4, '24:00')],
    ['an unknown mode', planTuple.with(7, 'fly')],
    ['no stops', planTuple.with(8, [])],
    ['16 stops', planTuple.with(8, Array(16).fill(stopTuple))],
    ['a visit of 481 minutes', withStopField(1, 481)],
    ['a note of 501 characters', withStopField(2, 'a'.repeat(501))],
    ['a negative leg', withStopField(3, -1)],
    ['an unbounded leg', withStopField(3, 1e300)],
    ['a latitude of 91', withStopField(6, 91)],
    ['no place name', withStopField(9, null)],
    ['more than 8,192 bytes', planTuple.with(8, Array(15).fill(stopTuple.with(2, 'a'.repeat(500))))],
  ])('a payload with %s returns null', (_fault, json) => {
    expect(parsePlanLink(toUrl(json))).toBeNull();
  });

  test.each(['', 'See you at nine', 'meltem://plan/', 'https://example.org/plan#'])('%j returns null', (text) => {
    expect(parsePlanLink(text)).toBeNull();
  });

  test('a link cut at any length returns null', () => {
    const cutLinks = [...url].map((_, length) => url.slice(0, length));
    expect(cutLinks.filter((cutLink) => parsePlanLink(cutLink) !== null)).toEqual([]);
  });

  test('a mutated link returns null or a plan within the limits', () => {
    const replacement = fc.oneof(fc.stringMatching(/^[\w-]{0,4}$/), fc.string({ unit: 'binary', maxLength: 3 }));
    fc.assert(
      fc.property(fc.nat(url.length), fc.nat(4), replacement, (index, deleteCount, text) => {
        const sharedPlan = parsePlanLink(url.slice(0, index) + text + url.slice(index + deleteCount));
        expect(sharedPlan ? findPlanErrors(sharedPlan) : []).toEqual([]);
      }),
      { seed: 5, numRuns: 3000 },
    );
  });
});
