import * as fc from 'fast-check';

import { TRAVEL_MODES, TRAVEL_SOURCES } from '../../../src/lib/guide/schema';
import { toClockTime } from '../../../src/lib/time/clockTime';

const createCharacters = (min, max) => fc.integer({ min, max }).map((codePoint) => String.fromCodePoint(codePoint));

const ORDINARY_SCRIPTS = [
  createCharacters(0x20, 0x7e),
  createCharacters(0x410, 0x44f),
  createCharacters(0x4e00, 0x9fff),
];
const ALL_SCRIPTS = [
  ...ORDINARY_SCRIPTS,
  createCharacters(0x1f300, 0x1f5ff),
  createCharacters(0, 0x1f),
  createCharacters(0xd800, 0xdfff),
];

const createText = (scripts, maxLength) =>
  fc.oneof(...[...scripts, fc.oneof(...scripts)].map((unit) => fc.string({ unit, maxLength, size: 'max' })));
const createNonBlankText = (scripts, maxLength) => createText(scripts, maxLength).filter((text) => text.trim() !== '');
const createOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });

const id = fc.stringMatching(/^[a-z0-9]{1,20}-[a-z0-9]{1,19}$/);
const clockTime = fc.integer({ min: 0, max: 1439 }).map(toClockTime);

const stop = fc.record({
  id: fc.uuid(),
  placeId: id,
  visitMinutes: fc.integer({ min: 5, max: 480 }),
  note: createText(ALL_SCRIPTS, 500),
  travelMinutesFromPrev: createOptional(fc.nat(720)),
  travelMeters: createOptional(fc.nat(99_999)),
  travelSource: fc.constantFrom(...TRAVEL_SOURCES),
  placeSnapshot: fc.record({
    name: fc.record({ en: createNonBlankText(ALL_SCRIPTS, 25), ru: createNonBlankText(ORDINARY_SCRIPTS, 25) }),
    lat: fc.double({ min: 36.8, max: 37.35, noNaN: true }),
    lon: fc.double({ min: 27, max: 27.9, noNaN: true }),
    isBoatOnly: createOptional(fc.boolean()),
  }),
});

/** The content of a valid plan, with place names in English and Russian. */
export const planArbitrary = fc.record({
  title: createNonBlankText(ALL_SCRIPTS, 80),
  date: createOptional(fc.constantFrom('2027-07-10', '2028-02-29')),
  startTime: clockTime,
  returnTime: createOptional(clockTime),
  startAreaId: id,
  mode: fc.constantFrom(...TRAVEL_MODES),
  stops: fc.array(stop, { minLength: 1, maxLength: 15, size: 'max' }),
});
