import { getUpcomingEvents } from '../../../src/lib/events/getUpcomingEvents';
import { groupEventsByDate } from '../../../src/lib/events/groupEventsByDate';
import { sortUndatedEvents } from '../../../src/lib/events/sortUndatedEvents';
import type { Event } from '../../../src/lib/guide/schema';
import { createFixtureEvent, createFixtureMarket } from '../../support/fixtureEvents';

const THURSDAY = '2027-07-01';

function getUpcomingIds(events: Event[], now = `${THURSDAY}T09:00:00Z`) {
  return getUpcomingEvents(events, new Date(now)).map((event) => event.id);
}

describe('getUpcomingEvents', () => {
  test.each([
    ['2027-07-10T20:59:59Z', ['regatta']],
    ['2027-07-10T21:00:00Z', []],
  ])('an event ending on 10 July follows the date in Bodrum at %s', (now, expectedIds) => {
    expect(getUpcomingIds([createFixtureEvent('regatta', '2027-07-10')], now)).toEqual(expectedIds);
  });

  test('orders a weekly event by its next date, not by the start of its validity', () => {
    const events = [
      createFixtureMarket('market', 'saturday'),
      createFixtureEvent('sunday', '2027-07-04'),
      createFixtureEvent('friday', '2027-07-02'),
    ];
    expect(getUpcomingIds(events)).toEqual(['friday', 'market', 'sunday']);
  });

  test('orders events of one date by their start time', () => {
    const events = [
      createFixtureEvent('evening', THURSDAY, { startTime: '20:00' }),
      createFixtureEvent('morning', THURSDAY, { startTime: '09:30' }),
    ];
    expect(getUpcomingIds(events)).toEqual(['morning', 'evening']);
  });

  test('puts a running event before one that starts today', () => {
    const events = [
      createFixtureEvent('starting', THURSDAY),
      createFixtureEvent('running', '2027-06-28', { endDate: '2027-07-03' }),
    ];
    expect(getUpcomingIds(events)).toEqual(['running', 'starting']);
  });

  test('puts a one-off event before a weekly one on the same date', () => {
    const events = [createFixtureMarket('market', 'thursday'), createFixtureEvent('parade', THURSDAY)];
    expect(getUpcomingIds(events)).toEqual(['parade', 'market']);
  });

  test('omits a weekly event whose validity ends before its next weekday', () => {
    expect(getUpcomingIds([createFixtureMarket('market', 'monday', { endDate: '2027-07-04' })])).toEqual([]);
  });

  test('does not reorder its input', () => {
    const events = [createFixtureEvent('later', '2027-08-01'), createFixtureEvent('sooner', THURSDAY)];
    getUpcomingIds(events);
    expect(events.map((event) => event.id)).toEqual(['later', 'sooner']);
  });
});

describe('groupEventsByDate', () => {
  test('a running event shares the group of today', () => {
    const events = [
      createFixtureEvent('running', '2027-06-28', { endDate: '2027-07-03' }),
      createFixtureEvent('parade', THURSDAY),
    ];
    expect(groupEventsByDate(events, THURSDAY)).toEqual([{ date: THURSDAY, events }]);
  });

  test.each([
    ['today', createFixtureMarket('market', 'thursday'), THURSDAY],
    ['six days ahead', createFixtureMarket('market', 'wednesday'), '2027-07-07'],
    ['after its validity starts', createFixtureMarket('market', 'monday', { startDate: '2027-09-01' }), '2027-09-06'],
  ])('a weekly event has one group, %s', (_description, market, expectedDate) => {
    expect(groupEventsByDate([market], THURSDAY)).toEqual([{ date: expectedDate, events: [market] }]);
  });
});

test('sortUndatedEvents starts with the current month and wraps around the year', () => {
  const events = Object.entries({ january: [1], june: [6], october: [3, 10], july: [7] }).map(([id, usualMonths]) => ({
    id,
    title: { en: id },
    usualMonths,
    sourceIds: ['survey'],
  }));
  expect(sortUndatedEvents(events, THURSDAY).map((event) => event.id)).toEqual(['july', 'october', 'january', 'june']);
});
