import { updateStop } from '../../../src/lib/plan/editPlan';
import {
  computePlanDay,
  findTodayPlanDays,
  getDestinationStop,
  getVisitFractions,
} from '../../../src/lib/today/planDay';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

// Leave Bodrum 08:47; castle 09:00–10:00; mausoleum 10:15–11:15; theatre 11:21–12:21.
const plan = createFixturePlan(undefined, { date: '2027-07-10' });

const toInstant = (time, date = '2027-07-10') => new Date(`${date}T${time}+03:00`);
const computeDay = (time) => computePlanDay(plan, undefined, toInstant(time), fixtureGuideIndex);
const createPlan = (title, date, startTime) => createFixturePlan(undefined, { title, date, startTime });
const findTitles = (plans, now, logsByPlanId = {}) =>
  findTodayPlanDays(plans, logsByPlanId, now, fixtureGuideIndex).map((day) => day.savedPlan.title);

describe('phase', () => {
  test.each([
    ['08:46', { kind: 'beforeStart', stopIndex: 0, dueMinutes: 527 }],
    ['08:47', { kind: 'travelling', stopIndex: 0, dueMinutes: 540 }],
    ['09:00', { kind: 'visiting', stopIndex: 0, dueMinutes: 600 }],
    ['10:00', { kind: 'travelling', stopIndex: 1, dueMinutes: 615 }],
    ['12:20', { kind: 'visiting', stopIndex: 2, dueMinutes: 741 }],
    ['12:21', { kind: 'finished' }],
  ])('at %s it is %j', (time, expectedPhase) => {
    expect(computeDay(time).phase).toEqual(expectedPhase);
  });

  test.each([
    ['08:00', 'castle'],
    ['09:30', 'mausoleum'],
    ['10:05', 'mausoleum'],
    ['12:00', 'theatre'],
  ])('at %s the destination is the %s', (time, expectedPlaceId) => {
    expect(getDestinationStop(plan, computeDay(time).phase).placeId).toBe(expectedPlaceId);
  });

  test('visit fractions fill in stop order', () => {
    expect(getVisitFractions(computeDay('10:45'))).toEqual([1, 0.5, 0]);
  });
});

describe("today's plans", () => {
  test('the date changes at midnight in Bodrum', () => {
    expect(findTitles([plan], new Date('2027-07-09T20:59Z'))).toEqual([]);
    expect(findTitles([plan], new Date('2027-07-09T21:00Z'))).toEqual(['Old town']);
  });

  test('an undated plan is left out', () => {
    expect(findTitles([createFixturePlan()], toInstant('09:30'))).toEqual([]);
  });

  test("yesterday's plan stays until it ends", () => {
    const nightPlan = createPlan('Night', '2027-07-09', '22:00');
    expect(findTitles([nightPlan], toInstant('01:20'))).toEqual(['Night']);
    expect(findTitles([nightPlan], toInstant('01:21'))).toEqual([]);
  });

  test("a delay keeps yesterday's plan running past midnight", () => {
    const eveningPlan = createPlan('Evening', '2027-07-09', '20:30');
    const delays = [{ stopId: eveningPlan.stops[2].id, event: 'departure', minutes: 60 }];
    const logsByPlanId = { [eveningPlan.id]: { date: '2027-07-09', startTime: '20:30', delays } };
    expect(findTitles([eveningPlan], toInstant('00:30'), logsByPlanId)).toEqual(['Evening']);
  });

  test('the running plan precedes upcoming ones, which precede finished ones', () => {
    const plans = [
      createPlan('Finished', '2027-07-10', '06:00'),
      createPlan('Evening', '2027-07-10', '19:00'),
      createPlan('Afternoon', '2027-07-10', '15:00'),
      updateStop(plan, plan.stops[0].id, { visitMinutes: 240 }),
    ];
    expect(findTitles(plans, toInstant('12:00'))).toEqual(['Old town', 'Afternoon', 'Evening', 'Finished']);
  });
});
