import * as v from 'valibot';

import type { Plan, PlanStop } from '../plan/schema';
import { addCalendarDays, type CalendarDate, calendarDateSchema } from '../time/calendarDate';
import { clockTimeSchema, MINUTES_PER_DAY, parseClockTime, toClockTime } from '../time/clockTime';

/** Moves one arrival or departure, and every time after it, by `minutes`. */
const delaySchema = v.object({
  stopId: v.string(),
  event: v.picklist(['arrival', 'departure']),
  minutes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MINUTES_PER_DAY)),
});

/** A plan's delays, oldest first, with the date and start time that they were reported against. */
export const delayLogSchema = v.object({
  date: calendarDateSchema,
  startTime: clockTimeSchema,
  delays: v.array(delaySchema),
});

export type Delay = v.InferOutput<typeof delaySchema>;
export type DelayLog = v.InferOutput<typeof delayLogSchema>;
export type DatedPlan = Plan & { date: CalendarDate };

/** Returns the delays that still apply. A new date or start time cancels all of them; a removed stop cancels its own. */
export function getActiveDelays(plan: DatedPlan, log: DelayLog | undefined): Delay[] {
  if (log?.date !== plan.date || log.startTime !== plan.startTime) return [];
  return log.delays.filter((delay) => plan.stops.some((stop) => stop.id === delay.stopId));
}

/** Returns `plan` with a later start and longer visits and legs. The result may exceed the plan limits: never save it. */
export function applyDelays(plan: DatedPlan, delays: readonly Delay[]): DatedPlan {
  function getDelayMinutes(stop: PlanStop | undefined, event: Delay['event']): number {
    return sumDelayMinutes(delays.filter((delay) => delay.stopId === stop?.id && delay.event === event));
  }

  const stops = plan.stops.map((stop): PlanStop => {
    const legMinutes = stop.travelMinutesFromPrev;
    return {
      ...stop,
      visitMinutes: stop.visitMinutes + getDelayMinutes(stop, 'departure'),
      travelMinutesFromPrev: legMinutes === undefined ? undefined : legMinutes + getDelayMinutes(stop, 'arrival'),
    };
  });
  return { ...delayStart(plan, getDelayMinutes(plan.stops[0], 'arrival')), stops };
}

export function sumDelayMinutes(delays: readonly Delay[]): number {
  return delays.reduce((total, delay) => total + delay.minutes, 0);
}

/** Removes a `returnTime` that the new start passes, because it would be read as a time on the next day. */
function delayStart(plan: DatedPlan, delayMinutes: number): DatedPlan {
  const plannedMinutes = parseClockTime(plan.startTime);
  const startMinutes = plannedMinutes + delayMinutes;
  const isReturnTimePassed =
    plan.returnTime !== undefined &&
    (parseClockTime(plan.returnTime) - plannedMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY < delayMinutes;
  return {
    ...plan,
    date: addCalendarDays(plan.date, Math.floor(startMinutes / MINUTES_PER_DAY)),
    startTime: toClockTime(startMinutes),
    returnTime: isReturnTimePassed ? undefined : plan.returnTime,
  };
}
