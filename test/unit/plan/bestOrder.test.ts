import * as fc from 'fast-check';

import { findBestOrder } from '../../../src/lib/plan/bestOrder';
import { setManualLeg } from '../../../src/lib/plan/editPlan';
import { computeTimeline } from '../../../src/lib/plan/timeline';
import { fixtureGuide, fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

const getPlaceIds = (plan) => plan.stops.map((stop) => stop.placeId);
const setLegMinutes = (plan, stopIndex, minutes) => setManualLeg(plan, plan.stops[stopIndex].id, minutes);
const detourPlan = createFixturePlan(['castle', 'bitez-beach', 'theatre', 'mausoleum']);

test('a detour is removed', () => {
  const { plan } = findBestOrder(detourPlan, fixtureGuideIndex);
  expect(getPlaceIds(plan)).toEqual(['castle', 'mausoleum', 'theatre', 'bitez-beach']);
});

test('a new pair of stops takes its bundled leg', () => {
  const { plan } = findBestOrder(detourPlan, fixtureGuideIndex);
  expect(plan.stops[1]).toMatchObject({ travelMinutesFromPrev: 15, travelSource: 'bundled' });
});

test('keepLastStop keeps the last stop', () => {
  const source = createFixturePlan(['castle', 'bitez-beach', 'marina', 'theatre']);
  const { plan } = findBestOrder(source, fixtureGuideIndex, { keepLastStop: true });
  expect(getPlaceIds(plan)).toEqual(['castle', 'marina', 'bitez-beach', 'theatre']);
});

test.each([[[]], [['castle']], [['castle', 'mausoleum', 'theatre']]])(
  'the plan %j is returned unchanged',
  (placeIds) => {
    const source = createFixturePlan(placeIds);
    const { plan, savedMinutes } = findBestOrder(source, fixtureGuideIndex);
    expect(plan).toBe(source);
    expect(savedMinutes).toBe(0);
  },
);

test('a short manual leg is used instead of its estimate', () => {
  const source = setLegMinutes(setLegMinutes(detourPlan, 1, 1), 2, 1);
  expect(findBestOrder(source, fixtureGuideIndex).savedMinutes).toBe(0);
});

test('reversing a slow manual leg is not a saving', () => {
  const source = setLegMinutes(createFixturePlan(['castle', 'mausoleum', 'theatre']), 2, 60);
  expect(findBestOrder(source, fixtureGuideIndex).savedMinutes).toBe(0);
});

test('boat legs keep their ends and minutes while the other stops move', () => {
  const placeIds = ['castle', 'marina', 'orak-island', 'marina', 'bitez-beach', 'theatre'];
  const source = setLegMinutes(setLegMinutes(createFixturePlan(placeIds), 2, 70), 3, 80);
  const { plan } = findBestOrder(source, fixtureGuideIndex);
  expect(plan.stops.slice(0, 4)).toEqual(source.stops.slice(0, 4));
  expect(getPlaceIds(plan).slice(4)).toEqual(['theatre', 'bitez-beach']);
});

describe('any plan', () => {
  const placeId = fc.constantFrom(...fixtureGuide.places.map((place) => place.id));
  const planArbitrary = fc
    .tuple(fc.array(placeId, { minLength: 2, maxLength: 9 }), fc.nat(), fc.nat(120))
    .map(([placeIds, index, minutes]) =>
      setLegMinutes(createFixturePlan(placeIds), 1 + (index % (placeIds.length - 1)), minutes),
    );
  const checkPlans = (check) =>
    fc.assert(
      fc.property(planArbitrary, (source) => check(source, findBestOrder(source, fixtureGuideIndex))),
      { seed: 6, numRuns: 200 },
    );

  test('the saving is the difference of the two timelines', () => {
    checkPlans((source, { plan, savedMinutes }) => {
      expect(savedMinutes).toBe(computeTimeline(source).totalMinutes - computeTimeline(plan).totalMinutes);
    });
  });

  test('every stop is kept', () => {
    const getStopIds = (plan) => plan.stops.map((stop) => stop.id).sort();
    checkPlans((source, { plan }) => {
      expect(getStopIds(plan)).toEqual(getStopIds(source));
    });
  });

  test('no leg gains or loses its minutes', () => {
    const getMissingLegs = (plan) => plan.stops.map((stop) => stop.travelMinutesFromPrev === undefined);
    checkPlans((source, { plan }) => {
      expect(getMissingLegs(plan)).toEqual(getMissingLegs(source));
    });
  });
});
