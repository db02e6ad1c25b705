import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

import type { CalendarDate } from './calendarDate';

/** Europe/Istanbul has a fixed offset. An offset, unlike a zone name, does not depend on Hermes's `Intl`. */
const BODRUM_TIME_ZONE = '+03:00';
const BODRUM_OFFSET_MILLISECONDS = getTimezoneOffset(BODRUM_TIME_ZONE);

export const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the date in Bodrum at `instant`. */
export function getBodrumDate(instant: Date): CalendarDate {
  return new Date(instant.getTime() + BODRUM_OFFSET_MILLISECONDS).toISOString().slice(0, 10);
}

/** Returns the instant that is `minutes` after midnight of `date` in Bodrum. */
export function getBodrumInstant(date: CalendarDate, minutes: number): Date {
  const midnight = fromZonedTime(`${date}T00:00:00`, BODRUM_TIME_ZONE);
  return new Date(midnight.getTime() + minutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the whole minutes from midnight of `date` in Bodrum to `instant`; negative before that day. */
export function getBodrumMinutes(date: CalendarDate, instant: Date): number {
  return Math.floor((instant.getTime() - getBodrumInstant(date, 0).getTime()) / MILLISECONDS_PER_MINUTE);
}
