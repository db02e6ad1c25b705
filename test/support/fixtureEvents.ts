import type { Event } from '../../src/lib/guide/schema';

/** Returns an event titled by its id. It lasts one day unless `endDate` is given. */
export function createFixtureEvent(id: string, startDate: string, overrides: Partial<Event> = {}): Event {
  return { id, title: { en: id }, startDate, endDate: startDate, ...overrides };
}

/** Returns a market that recurs on `weekday` throughout 2027. */
export function createFixtureMarket(id: string, weekday: Event['weekday'], overrides: Partial<Event> = {}): Event {
  return createFixtureEvent(id, '2027-01-01', { endDate: '2027-12-31', kind: 'market', weekday, ...overrides });
}
