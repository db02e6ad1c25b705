import type { GuideIndex } from '../guide/guideIndex';
import { refreshSnapshot } from '../plan/createPlan';
import { computeLeg, isBoatLeg, replaceLeg } from '../plan/legs';
import type { PlanContent } from '../plan/schema';

/**
 * Returns `plan` with the recipient's name and position for each place that `guideIndex` lists. Legs keep the sender's
 * minutes, except a computed leg that only one of the two guides regards as a boat leg.
 */
export function matchPlanToGuide(plan: PlanContent, guideIndex: GuideIndex): PlanContent {
  const refreshedStops = plan.stops.map((stop) => refreshSnapshot(stop, guideIndex));
  const stops = refreshedStops.map((stop, index) => {
    const origin = refreshedStops[index - 1];
    if (!origin || stop.travelSource === 'manual') return stop;
    const isSentAsBoatLeg = isBoatLeg(plan.stops[index - 1]!, plan.stops[index]!);
    if (isBoatLeg(origin, stop) === isSentAsBoatLeg) return stop;
    return replaceLeg(stop, computeLeg(origin, stop, plan.mode, guideIndex));
  });
  return { ...plan, stops };
}
