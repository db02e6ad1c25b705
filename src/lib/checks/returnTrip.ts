import type { GuideIndex } from '../guide/guideIndex';
import type { LegEstimate } from '../plan/estimateLeg';
import type { PlanContent } from '../plan/schema';
import { computeTimeline, estimateAreaLeg } from '../plan/timeline';
import { MINUTES_PER_DAY, parseClockTime } from '../time/clockTime';

type EstimatedReturn = {
  /** From the last stop to the centre of the start area. */
  leg: LegEstimate;
  arrivalMinutes: number;
};

/** Times are timeline minutes. `returnMinutes` is the plan's `returnTime`. */
export type ReturnTrip = { returnMinutes: number } & (
  | ({ kind: 'onTime'; spareMinutes: number } & EstimatedReturn)
  | ({ kind: 'late'; lateMinutes: number } & EstimatedReturn)
  | { kind: 'unknown'; reason: 'incompleteTimeline' | 'returnByBoat' | 'unknownStartArea' }
);

/**
 * Compares the arrival back in the start area with `returnTime`, which is on the next day when it is before
 * `startTime`. Returns undefined for a plan without a return time or without stops.
 */
export function computeReturnTrip(plan: PlanContent, guideIndex: GuideIndex): ReturnTrip | undefined {
  const lastStop = plan.stops[plan.stops.length - 1];
  if (!plan.returnTime || !lastStop) return undefined;
  const returnMinutes = parseClockTime(plan.returnTime) + (plan.returnTime < plan.startTime ? MINUTES_PER_DAY : 0);

  if (lastStop.placeSnapshot.isBoatOnly) return { kind: 'unknown', reason: 'returnByBoat', returnMinutes };
  const timeline = computeTimeline(plan);
  if (timeline.isIncomplete) return { kind: 'unknown', reason: 'incompleteTimeline', returnMinutes };
  const leg = estimateAreaLeg(plan, lastStop, guideIndex);
  if (!leg) return { kind: 'unknown', reason: 'unknownStartArea', returnMinutes };

  const arrivalMinutes = timeline.endMinutes + leg.travelMinutes;
  return arrivalMinutes > returnMinutes
    ? { kind: 'late', lateMinutes: arrivalMinutes - returnMinutes, returnMinutes, leg, arrivalMinutes }
    : { kind: 'onTime', spareMinutes: returnMinutes - arrivalMinutes, returnMinutes, leg, arrivalMinutes };
}
