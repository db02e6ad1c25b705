import type { Event } from '../guide/schema';
import { addCalendarDays, type CalendarDate, getWeekday, WEEKDAYS } from '../time/calendarDate';

export function isEventOnDate({ startDate, endDate, weekday }: Event, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate && (weekday === undefined || weekday === getWeekday(date));
}

/** Returns false for a weekly event, whose `startDate` and `endDate` only bound its recurrence. */
export function isMultiDayEvent({ startDate, endDate, weekday }: Event): boolean {
  return weekday === undefined && startDate !== endDate;
}

/** Returns the first date from `today` on which `event` takes place, or undefined when none remains. */
export function findNextEventDate(event: Event, today: CalendarDate): CalendarDate | undefined {
  const earliestDate = event.startDate > today ? event.startDate : today;
  const weekDates = WEEKDAYS.map((_weekday, dayOffset) => addCalendarDays(earliestDate, dayOffset));
  return weekDates.find((date) => isEventOnDate(event, date));
}
