import type { GuideIndex } from '../guide/guideIndex';
import type { Plan, PlanStop } from '../plan/schema';
import { computeTimeline, estimateAreaLeg, type Timeline } from '../plan/timeline';
import { getBodrumDate, getBodrumInstant, getBodrumMinutes } from '../time/bodrumTime';
import { addCalendarDays } from '../time/calendarDate';
import { applyDelays, type DatedPlan, type Delay, type DelayLog, getActiveDelays } from './delays';

/** `dueMinutes` is when the phase ends: the departure from the start area, the arrival, or the departure. */
export type ActivePhase = { kind: 'beforeStart' | 'travelling' | 'visiting'; stopIndex: number; dueMinutes: number };

export type DayPhase = ActivePhase | { kind: 'finished' };

/** A plan at one instant of its day. Times are timeline minutes of `delayedPlan`. */
export type PlanDay = {
  savedPlan: DatedPlan;
  delays: Delay[];
  delayedPlan: DatedPlan;
  timeline: Timeline;
  nowMinutes: number;
  phase: DayPhase;
};

const PHASE_PRIORITIES: Record<DayPhase['kind'], number> = { visiting: 0, travelling: 0, beforeStart: 1, finished: 2 };

/** Returns true for a plan with stops that is dated today or yesterday in Bodrum. */
export function isRecentPlan(plan: Plan, now: Date): plan is DatedPlan {
  const today = getBodrumDate(now);
  return plan.stops.length > 0 && (plan.date === today || plan.date === addCalendarDays(today, -1));
}

export function computePlanDay(
  savedPlan: DatedPlan,
  log: DelayLog | undefined,
  now: Date,
  guideIndex: GuideIndex,
): PlanDay {
  const delays = getActiveDelays(savedPlan, log);
  const delayedPlan = applyDelays(savedPlan, delays);
  const timeline = computeTimeline(delayedPlan);
  const nowMinutes = getBodrumMinutes(delayedPlan.date, now);
  const areaLegMinutes = estimateAreaLeg(delayedPlan, delayedPlan.stops[0]!, guideIndex)?.travelMinutes ?? 0;
  return {
    savedPlan,
    delays,
    delayedPlan,
    timeline,
    nowMinutes,
    phase: findPhase(timeline, areaLegMinutes, nowMinutes),
  };
}

/** Returns today's plans and yesterday's unfinished ones: running, then upcoming, then finished, each by start. */
export function findTodayPlanDays(
  plans: readonly Plan[],
  logsByPlanId: Readonly<Record<string, DelayLog>>,
  now: Date,
  guideIndex: GuideIndex,
): PlanDay[] {
  const today = getBodrumDate(now);
  const getStartTimestamp = (day: PlanDay): number =>
    getBodrumInstant(day.delayedPlan.date, day.timeline.startMinutes).getTime();
  return plans
    .filter((plan) => isRecentPlan(plan, now))
    .map((plan) => computePlanDay(plan, logsByPlanId[plan.id], now, guideIndex))
    .filter((day) => day.delayedPlan.date >= today || day.phase.kind !== 'finished')
    .sort(
      (first, second) =>
        PHASE_PRIORITIES[first.phase.kind] - PHASE_PRIORITIES[second.phase.kind] ||
        getStartTimestamp(first) - getStartTimestamp(second),
    );
}

/** Returns a delay of the first arrival or departure that is not in the past. */
export function createDelay(plan: DatedPlan, phase: ActivePhase, minutes: number): Delay {
  return {
    stopId: plan.stops[phase.stopIndex]!.id,
    event: phase.kind === 'visiting' ? 'departure' : 'arrival',
    minutes,
  };
}

/** Returns the stop that is reached next. During the last visit it is that stop. */
export function getDestinationStop({ stops }: DatedPlan, { kind, stopIndex }: ActivePhase): PlanStop {
  return stops[kind === 'visiting' ? stopIndex + 1 : stopIndex] ?? stops[stopIndex]!;
}

export function getStopStatus(phase: DayPhase, stopIndex: number): 'done' | 'current' | 'next' | 'later' {
  if (phase.kind === 'finished' || stopIndex < phase.stopIndex) return 'done';
  if (stopIndex > phase.stopIndex) return 'later';
  return phase.kind === 'visiting' ? 'current' : 'next';
}

/** Returns the elapsed fraction, from 0 to 1, of each visit. */
export function getVisitFractions({ timeline, nowMinutes }: PlanDay): number[] {
  return timeline.visits.map(({ arrivalMinutes, departureMinutes }) =>
    Math.min(1, Math.max(0, (nowMinutes - arrivalMinutes) / (departureMinutes - arrivalMinutes))),
  );
}

function findPhase({ visits, startMinutes }: Timeline, areaLegMinutes: number, nowMinutes: number): DayPhase {
  const leaveMinutes = startMinutes - areaLegMinutes;
  if (nowMinutes < leaveMinutes) return { kind: 'beforeStart', stopIndex: 0, dueMinutes: leaveMinutes };
  const stopIndex = visits.findIndex((visit) => nowMinutes < visit.departureMinutes);
  const visit = visits[stopIndex];
  if (!visit) return { kind: 'finished' };
  return nowMinutes < visit.arrivalMinutes
    ? { kind: 'travelling', stopIndex, dueMinutes: visit.arrivalMinutes }
    : { kind: 'visiting', stopIndex, dueMinutes: visit.departureMinutes };
}
