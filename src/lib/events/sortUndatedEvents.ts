import type { UndatedEvent } from '../guide/schema';
import type { CalendarDate } from '../time/calendarDate';

const MONTHS_PER_YEAR = 12;

/** Returns `events` in the order of their next usual month, starting with the month of `today`. */
export function sortUndatedEvents(events: readonly UndatedEvent[], today: CalendarDate): UndatedEvent[] {
  const currentMonth = Number(today.slice(5, 7));
  const getMonthOffset = ({ usualMonths }: UndatedEvent): number =>
    Math.min(...usualMonths.map((month) => (month - currentMonth + MONTHS_PER_YEAR) % MONTHS_PER_YEAR));
  return [...events].sort((first, second) => getMonthOffset(first) - getMonthOffset(second));
}
