import type { Event } from '../guide/schema';
import { getBodrumDate } from '../time/bodrumTime';
import type { CalendarDate } from '../time/calendarDate';
import { findNextEventDate } from './eventDates';

/** Returns the events on or after Bodrum's date at `now`, in date order. A weekly event appears once. */
export function getUpcomingEvents(events: readonly Event[], now: Date): Event[] {
  const today = getBodrumDate(now);
  return events
    .flatMap((event) => {
      const nextDate = findNextEventDate(event, today);
      return nextDate === undefined ? [] : [{ event, sortKey: getSortKey(event, nextDate) }];
    })
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ event }) => event);
}

/** Within one date, one-off events come first, by their start; weekly events follow, by their time. */
function getSortKey({ weekday, startDate, startTime = '' }: Event, nextDate: CalendarDate): string {
  return weekday === undefined ? `${nextDate} 0 ${startDate} ${startTime}` : `${nextDate} 1 ${startTime}`;
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
