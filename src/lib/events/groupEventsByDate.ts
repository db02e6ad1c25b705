import type { Event } from '../guide/schema';
import type { CalendarDate } from '../time/calendarDate';
import { findNextEventDate } from './eventDates';

export type EventGroup = { date: CalendarDate; events: Event[] };

/** Groups `sortedEvents` by their next date, which is `today` for a running event. Ended events are left out. */
export function groupEventsByDate(sortedEvents: readonly Event[], today: CalendarDate): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of sortedEvents) {
    const date = findNextEventDate(event, today);
    if (date === undefined) continue;
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) lastGroup.events.push(event);
    else groups.push({ date, events: [event] });
  }
  return groups;
}
