import { computeReturnTrip } from '../../../src/lib/checks/returnTrip';
import { setManualLeg } from '../../../src/lib/plan/editPlan';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

/** A visit of 60 minutes at the castle, from which the walk back takes 13. */
const computeCastleReturn = (overrides) =>
  computeReturnTrip(createFixturePlan(['castle'], overrides), fixtureGuideIndex);

test('an early arrival has minutes to spare', () => {
  expect(computeCastleReturn({ returnTime: '11:00' })).toMatchObject({
    kind: 'onTime',
    leg: { travelMinutes: 13 },
    arrivalMinutes: 613,
    spareMinutes: 47,
  });
});

test('an arrival at the return time is on time', () => {
  expect(computeCastleReturn({ returnTime: '10:13' })).toMatchObject({ kind: 'onTime', spareMinutes: 0 });
});

test('an arrival after the return time is late', () => {
  expect(computeCastleReturn({ returnTime: '10:00' })).toMatchObject({ kind: 'late', lateMinutes: 13 });
});

test('a return time before the start time is on the next day', () => {
  expect(computeCastleReturn({ startTime: '23:00', returnTime: '01:00' })).toMatchObject({
    returnMinutes: 1500,
    spareMinutes: 47,
  });
});

test.each([
  ['returnByBoat', ['orak-island'], 'bodrum-town'],
  ['incompleteTimeline', ['orak-island', 'marina'], 'bodrum-town'],
  ['unknownStartArea', ['castle'], 'removed'],
])('the return is unknown for the reason %s', (reason, placeIds, startAreaId) => {
  const plan = createFixturePlan(placeIds, { startAreaId, returnTime: '18:00' });
  expect(computeReturnTrip(plan, fixtureGuideIndex)).toEqual({ kind: 'unknown', reason, returnMinutes: 1080 });
});

test('entering the minutes of a boat leg makes the return known', () => {
  const plan = createFixturePlan(['orak-island', 'castle'], { returnTime: '18:00' });
  expect(computeReturnTrip(setManualLeg(plan, plan.stops[1].id, 90), fixtureGuideIndex).arrivalMinutes).toBe(763);
});

test.each([
  ['a return time', createFixturePlan()],
  ['stops', createFixturePlan([], { returnTime: '18:00' })],
])('a plan without %s has no return trip', (_description, plan) => {
  expect(computeReturnTrip(plan, fixtureGuideIndex)).toBeUndefined();
});
