import type { Localization } from '../../i18n/createLocalization';
import { isMultiDayEvent } from '../../lib/events/eventDates';
import type { GuideIndex } from '../../lib/guide/guideIndex';
import type { Event, UndatedEvent } from '../../lib/guide/schema';
import { addCalendarDays, type CalendarDate } from '../../lib/time/calendarDate';

/** Returns "Today" or "Tomorrow", and undefined for any other date. */
export function getRelativeDayName(date: CalendarDate, today: CalendarDate, { t }: Localization): string | undefined {
  if (date === today) return t('events.today');
  return date === addCalendarDays(today, 1) ? t('events.tomorrow') : undefined;
}

/** Formats `date` with its weekday, and with its year unless that is the year of `today`. */
export function formatEventDate(
  date: CalendarDate,
  today: CalendarDate,
  style: 'weekdayShort' | 'weekdayLong',
  { formatDate }: Localization,
): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'weekdayFull');
}

export function formatDateHeading(date: CalendarDate, today: CalendarDate, localization: Localization): string {
  const dayName = getRelativeDayName(date, today, localization);
  const dateText = formatEventDate(date, today, 'weekdayLong', localization);
  return dayName === undefined ? dateText : `${dayName} · ${dateText}`;
}

/** Returns what a single date does not say about `event`: its range, start time, recurrence and holiday status. */
export function getScheduleDetails(event: Event, today: CalendarDate, localization: Localization): string[] {
  const details: string[] = [];
  if (isMultiDayEvent(event)) {
    const range = [event.startDate, event.endDate].map((date) =>
      formatEventDate(date, today, 'weekdayShort', localization),
    );
    details.push(range.join(' – '));
  }
  if (event.startTime) details.push(event.startTime);
  if (event.weekday) details.push(localization.t('events.weekly'));
  if (event.kind === 'holiday') details.push(localization.t('events.holiday'));
  return details;
}

/** Returns the most specific location that the guide has: the venue, the place or the area. */
export function getVenueName(event: Event, guideIndex: GuideIndex, { localize }: Localization): string | undefined {
  const place = event.placeId === undefined ? undefined : guideIndex.placesById.get(event.placeId);
  const area = event.areaId === undefined ? undefined : guideIndex.areasById.get(event.areaId);
  const name = event.venue ?? place?.name ?? area?.name;
  return name && localize(name);
}

export function describeUsualMonths({ usualMonths }: UndatedEvent, { t, formatDate }: Localization): string {
  // The month's name is the same in every year.
  const monthNames = usualMonths.map((month) => formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month'));
  return t('events.usualMonths', { months: monthNames.join(' / ') });
}
