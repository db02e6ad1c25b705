import * as v from 'valibot';

/** A date without a time or zone, as `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type CalendarDate = string;

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export const calendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Expected an existing date as YYYY-MM-DD'),
);

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const utcMidnight = toUtcMidnight(text);
  return !Number.isNaN(utcMidnight.getTime()) && utcMidnight.toISOString().startsWith(text);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = toUtcMidnight(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

export function getWeekday(date: CalendarDate): Weekday {
  // getUTCDay() counts from Sunday; WEEKDAYS starts on Monday.
  return WEEKDAYS[(toUtcMidnight(date).getUTCDay() + 6) % 7]!;
}

/** Returns noon of `date` in the device's zone, for formatters and pickers that read local fields. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

function toUtcMidnight(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}
