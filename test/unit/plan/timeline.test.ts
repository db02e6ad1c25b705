import { computeTimeline } from '../../../src/lib/plan/timeline';
import { createFixturePlan } from '../../support/fixturePlan';

test('each arrival is the previous arrival plus the visit and the leg', () => {
  expect(computeTimeline(createFixturePlan()).visits.map((visit) => visit.arrivalMinutes)).toEqual([540, 615, 681]);
});

test.each([
  ['23:00', false],
  ['23:01', true],
])('a one-hour plan from %s has isPastMidnight %s', (startTime, expected) => {
  expect(computeTimeline(createFixturePlan(['castle'], { startTime })).isPastMidnight).toBe(expected);
});

test('a boat leg without minutes makes the timeline incomplete', () => {
  expect(computeTimeline(createFixturePlan(['castle', 'orak-island'])).isIncomplete).toBe(true);
});
