import * as v from 'valibot';

/** A time of day in Bodrum, as `HH:mm`. */
export type ClockTime = string;

export const MINUTES_PER_DAY = 1440;

export const clockTimeSchema = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59 as HH:mm'),
);

/** Returns the minutes after midnight. */
export function parseClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the time of day of `minutes` after midnight, modulo one day. */
export function toClockTime(minutes: number): ClockTime {
  const minuteOfDay = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const padField = (field: number): string => String(field).padStart(2, '0');
  return `${padField(Math.floor(minuteOfDay / 60))}:${padField(minuteOfDay % 60)}`;
}

/** Formats `minutes` after midnight, with a day offset outside that day: "09:00", "00:30 +1", "23:50 −1". */
export function formatTimelineMinutes(minutes: number): string {
  const dayOffset = Math.floor(minutes / MINUTES_PER_DAY);
  if (dayOffset === 0) return toClockTime(minutes);
  return `${toClockTime(minutes)} ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
}

/** Formats two `formatTimelineMinutes` values as a range: "09:00 – 10:30". */
export function formatTimelineRange(startMinutes: number, endMinutes: number): string {
  return `${formatTimelineMinutes(startMinutes)} – ${formatTimelineMinutes(endMinutes)}`;
}
