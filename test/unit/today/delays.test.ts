import * as fc from 'fast-check';

import { removeStop, setManualLeg, updateStop } from '../../../src/lib/plan/editPlan';
import { computeTimeline } from '../../../src/lib/plan/timeline';
import { getBodrumInstant } from '../../../src/lib/time/bodrumTime';
import { applyDelays, getActiveDelays } from '../../../src/lib/today/delays';
import { findDelayWarnings } from '../../../src/lib/today/delayWarnings';
import { computePlanDay, createDelay } from '../../../src/lib/today/planDay';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

// Castle 09:00–10:00; mausoleum 10:15–11:15; theatre 11:21–12:21.
const plan = createFixturePlan(undefined, { date: '2027-07-10' });

const createLog = (delays) => ({ date: plan.date, startTime: plan.startTime, delays });
const listTimes = (source) =>
  computeTimeline(source).visits.flatMap((visit) => [visit.arrivalMinutes, visit.departureMinutes]);
const delayStop = (source, stopIndex, event, minutes) =>
  applyDelays(source, [{ stopId: source.stops[stopIndex].id, event, minutes }]);

describe('applyDelays', () => {
  test('a delay reported at any minute moves every later time and no earlier one', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 740 }), fc.integer({ min: 1, max: 60 }), (nowMinutes, delayMinutes) => {
        const { phase } = computePlanDay(plan, undefined, getBodrumInstant(plan.date, nowMinutes), fixtureGuideIndex);
        const expectedTimes = listTimes(plan).map((minutes) =>
          minutes > nowMinutes ? minutes + delayMinutes : minutes,
        );
        expect(listTimes(applyDelays(plan, [createDelay(plan, phase, delayMinutes)]))).toEqual(expectedTimes);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('delays of one stop add up', () => {
    const delay = { stopId: plan.stops[2].id, event: 'departure', minutes: 15 };
    expect(computeTimeline(applyDelays(plan, [delay, delay])).endMinutes).toBe(741 + 30);
  });

  test('a visit at the duration limit can be delayed', () => {
    const longPlan = updateStop(plan, plan.stops[0].id, { visitMinutes: 480 });
    expect(delayStop(longPlan, 0, 'departure', 30).stops[0].visitMinutes).toBe(510);
  });

  test('a start delayed past midnight is on the next date', () => {
    expect(delayStop({ ...plan, startTime: '23:50' }, 0, 'arrival', 15)).toMatchObject({
      date: '2027-07-11',
      startTime: '00:05',
    });
  });

  test('a boat leg without minutes keeps the timeline incomplete', () => {
    const boatPlan = createFixturePlan(['castle', 'orak-island'], { date: '2027-07-10' });
    expect(computeTimeline(delayStop(boatPlan, 0, 'departure', 15)).isIncomplete).toBe(true);
  });
});

describe('getActiveDelays', () => {
  const delays = [{ stopId: plan.stops[1].id, event: 'departure', minutes: 15 }];

  test('a delay outlasts a change of title', () => {
    expect(getActiveDelays({ ...plan, title: 'Renamed' }, createLog(delays))).toEqual(delays);
  });

  test.each([{ date: '2027-07-11' }, { startTime: '09:15' }])('the change %j cancels the delays', (changes) => {
    expect(getActiveDelays({ ...plan, ...changes }, createLog(delays))).toEqual([]);
  });

  test('removing a stop cancels its delay', () => {
    expect(getActiveDelays(removeStop(plan, plan.stops[1].id, fixtureGuideIndex), createLog(delays))).toEqual([]);
  });
});

describe('findDelayWarnings', () => {
  const findWarnings = (source, ...delay) => findDelayWarnings(source, delayStop(source, ...delay), fixtureGuideIndex);

  test('a visit pushed past closing time is reported', () => {
    const eveningPlan = { ...plan, startTime: '17:45' };
    expect(findWarnings(eveningPlan, 0, 'arrival', 30)).toMatchObject([
      { stopId: plan.stops[0].id, sourceId: 'survey' },
    ]);
  });

  test('a warning that the plan already had is not reported', () => {
    expect(findWarnings({ ...plan, date: '2027-07-12' }, 0, 'arrival', 30)).toEqual([]);
  });

  test('a delayed leg is not a long walk', () => {
    expect(findWarnings(setManualLeg(plan, plan.stops[1].id, 50), 1, 'arrival', 30)).toEqual([]);
  });

  test('a missed return time is reported', () => {
    expect(findWarnings({ ...plan, returnTime: '12:45' }, 1, 'departure', 30)).toEqual([
      { kind: 'lateReturn', returnTime: '12:45' },
    ]);
  });

  test('a start delayed past the return time is reported as a late return', () => {
    expect(findWarnings({ ...plan, returnTime: '09:45' }, 0, 'arrival', 60)).toEqual([
      { kind: 'lateReturn', returnTime: '09:45' },
    ]);
  });
});
