import type { OpeningHours } from '../guide/schema';
import type { Timeline } from '../plan/timeline';
import { addCalendarDays, type CalendarDate, getWeekday, type Weekday } from '../time/calendarDate';
import { MINUTES_PER_DAY, parseClockTime } from '../time/clockTime';

/** Minutes count from midnight of the plan's date, as on the timeline. */
export type OpeningConflict =
  | { kind: 'closedThatDay'; weekday: Weekday }
  | { kind: 'notYetOpen'; opensMinutes: number }
  | { kind: 'closesDuringVisit'; closesMinutes: number }
  | { kind: 'alreadyClosed'; closesMinutes: number };

export type Visit = Timeline['visits'][number];

type OpenInterval = { opensMinutes: number; closesMinutes: number };
type OpeningPeriod = NonNullable<OpeningHours['periods']>[number];

/** Returns how `visit` conflicts with `hours`; undefined when it fits or the hours of that day are unknown. */
export function findOpeningConflict(
  hours: OpeningHours,
  planDate: CalendarDate,
  visit: Visit,
): OpeningConflict | undefined {
  const closesMinutes = findClosingMinutes(hours, planDate, visit);
  if (closesMinutes !== undefined) {
    return closesMinutes < visit.departureMinutes ? { kind: 'closesDuringVisit', closesMinutes } : undefined;
  }

  const dayOffset = getDayOffset(visit);
  const weekday = getWeekday(addCalendarDays(planDate, dayOffset));
  if (hours.closedWeekdays?.includes(weekday)) return { kind: 'closedThatDay', weekday };

  const intervals = getOpenIntervals(hours, planDate, dayOffset);
  if (intervals.length === 0) return undefined;
  const nextInterval = intervals.find((interval) => interval.opensMinutes > visit.arrivalMinutes);
  if (nextInterval) return { kind: 'notYetOpen', opensMinutes: nextInterval.opensMinutes };
  return { kind: 'alreadyClosed', closesMinutes: Math.max(...intervals.map((interval) => interval.closesMinutes)) };
}

/** Returns when the place next closes if it is open on arrival. Periods that touch or overlap count as one. */
export function findClosingMinutes(hours: OpeningHours, planDate: CalendarDate, visit: Visit): number | undefined {
  const dayOffset = getDayOffset(visit);
  // The previous day's period may run past midnight, and the visit may run into the next day.
  const intervals = [-1, 0, 1].flatMap((offset) => getOpenIntervals(hours, planDate, dayOffset + offset));
  let openUntilMinutes = visit.arrivalMinutes;
  for (const { opensMinutes, closesMinutes } of intervals) {
    if (opensMinutes <= openUntilMinutes) openUntilMinutes = Math.max(openUntilMinutes, closesMinutes);
  }
  return openUntilMinutes > visit.arrivalMinutes ? openUntilMinutes : undefined;
}

/** Returns the days from the plan's date to the arrival. */
export function getDayOffset(visit: Visit): number {
  return Math.floor(visit.arrivalMinutes / MINUTES_PER_DAY);
}

/** Returns the intervals that open `dayOffset` days after `planDate`, earliest first. */
function getOpenIntervals(hours: OpeningHours, planDate: CalendarDate, dayOffset: number): OpenInterval[] {
  const date = addCalendarDays(planDate, dayOffset);
  if (hours.closedWeekdays?.includes(getWeekday(date))) return [];
  const midnightMinutes = dayOffset * MINUTES_PER_DAY;
  return (hours.periods ?? [])
    .filter((period) => isPeriodInEffect(period, date))
    .map(({ opens, closes }) => ({
      opensMinutes: midnightMinutes + parseClockTime(opens),
      closesMinutes: midnightMinutes + parseClockTime(closes) + (closes <= opens ? MINUTES_PER_DAY : 0),
    }))
    .sort((first, second) => first.opensMinutes - second.opensMinutes);
}

function isPeriodInEffect({ weekdays, season }: OpeningPeriod, date: CalendarDate): boolean {
  if (weekdays && !weekdays.includes(getWeekday(date))) return false;
  if (!season) return true;
  const monthDay = date.slice(-5);
  const hasStarted = monthDay >= season.start;
  const hasNotEnded = monthDay <= season.end;
  return season.start <= season.end ? hasStarted && hasNotEnded : hasStarted || hasNotEnded;
}
