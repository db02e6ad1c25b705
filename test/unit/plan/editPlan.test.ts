import { createGuideIndex } from '../../../src/lib/guide/guideIndex';
import {
  addStop,
  moveStop,
  recalculateLegs,
  removeStop,
  resetLeg,
  setManualLeg,
  setMode,
} from '../../../src/lib/plan/editPlan';
import { estimateLeg } from '../../../src/lib/plan/estimateLeg';
import { fixtureGuide, fixtureGuideIndex as guideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

function createPlanWithManualLeg(placeIds: string[], stopIndex: number) {
  const plan = createFixturePlan(placeIds);
  return setManualLeg(plan, plan.stops[stopIndex].id, 99);
}

test.each([
  ['walk', 193],
  ['drive', 25],
] as const)('a %s estimate is the straight line times 1.3, with minutes rounded up', (mode, travelMinutes) => {
  // 0.1 degrees of latitude are 11,119.5 m.
  expect(estimateLeg({ lat: 37, lon: 27.4 }, { lat: 37.1, lon: 27.4 }, mode)).toEqual({
    travelMinutes,
    travelMeters: 14455,
  });
});

test('a bundled leg applies in the reverse direction', () => {
  expect(createFixturePlan(['mausoleum', 'castle']).stops[1]).toMatchObject({
    travelMinutesFromPrev: 15,
    travelSource: 'bundled',
  });
});

test('a bundled leg does not apply to the other mode', () => {
  expect(setMode(createFixturePlan(), 'drive', guideIndex).stops[1].travelSource).toBe('estimate');
});

test('an edit keeps a manual leg whose endpoints did not change', () => {
  const plan = createPlanWithManualLeg(['castle', 'mausoleum', 'theatre', 'marina'], 2);
  expect(moveStop(plan, 3, 0, guideIndex).stops[3]).toBe(plan.stops[2]);
});

test('an edit recomputes a manual leg whose origin changed', () => {
  const plan = createPlanWithManualLeg(['castle', 'mausoleum', 'theatre'], 2);
  expect(removeStop(plan, plan.stops[1].id, guideIndex).stops[1].travelSource).toBe('estimate');
});

test('the leg from a boat-only place has no minutes', () => {
  expect(createFixturePlan(['orak-island', 'castle']).stops[1].travelMinutesFromPrev).toBeUndefined();
});

test('two stops in a row at one island need no boat', () => {
  expect(createFixturePlan(['orak-island', 'orak-island']).stops[1].travelMinutesFromPrev).toBe(0);
});

test('a mode change keeps the minutes entered for a boat leg', () => {
  const plan = createPlanWithManualLeg(['castle', 'orak-island'], 1);
  expect(setMode(plan, 'drive', guideIndex).stops[1].travelMinutesFromPrev).toBe(99);
});

test('recalculateLegs keeps manual legs', () => {
  const plan = createPlanWithManualLeg(['castle', 'mausoleum'], 1);
  expect(recalculateLegs(plan, guideIndex).stops[1]).toMatchObject({
    travelMinutesFromPrev: 99,
    travelSource: 'manual',
  });
});

test('recalculateLegs uses the snapshot of a place that is no longer listed', () => {
  const plan = createFixturePlan(['marina', 'theatre']);
  expect(recalculateLegs(plan, createGuideIndex({ ...fixtureGuide, places: [], itineraries: [] }))).toEqual(plan);
});

test('resetLeg returns a manual leg to its bundled value', () => {
  const plan = createPlanWithManualLeg(['castle', 'mausoleum'], 1);
  expect(resetLeg(plan, plan.stops[1].id, guideIndex).stops[1].travelMinutesFromPrev).toBe(15);
});

test('addStop leaves a plan of 15 stops unchanged', () => {
  const plan = createFixturePlan(Array(15).fill('castle'));
  expect(addStop(plan, fixtureGuide.places[1], guideIndex)).toBe(plan);
});

test('swapping the ends of a boat leg keeps its entered minutes', () => {
  const plan = createPlanWithManualLeg(['castle', 'orak-island'], 1);
  expect(moveStop(plan, 1, 0, guideIndex).stops[1].travelMinutesFromPrev).toBe(99);
});

test('the boat leg back takes the minutes entered for the boat leg out', () => {
  const plan = createPlanWithManualLeg(['castle', 'orak-island'], 1);
  expect(addStop(plan, guideIndex.placesById.get('castle')!, guideIndex).stops[2].travelMinutesFromPrev).toBe(99);
});

test('removing a repeated stop keeps the minutes entered between the same places', () => {
  const plan = createPlanWithManualLeg(['castle', 'orak-island', 'orak-island'], 1);
  expect(removeStop(plan, plan.stops[1].id, guideIndex).stops[1].travelMinutesFromPrev).toBe(99);
});

test('recalculateLegs drops the land distance of a manual leg that has become a boat leg', () => {
  const plan = createPlanWithManualLeg(['castle', 'theatre'], 1);
  const places = fixtureGuide.places.map((place) => (place.id === 'theatre' ? { ...place, isBoatOnly: true } : place));
  expect(recalculateLegs(plan, createGuideIndex({ ...fixtureGuide, places })).stops[1].travelMeters).toBeUndefined();
});
