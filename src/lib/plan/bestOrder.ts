import type { GuideIndex } from '../guide/guideIndex';
import { findShortestOrder } from './findShortestOrder';
import { computeLeg, EMPTY_LEG, findManualLeg, getLeg, isBoatLeg, type Leg, replaceLeg } from './legs';
import type { Plan, PlanStop } from './schema';
import { computeTimeline } from './timeline';

export type BestOrder = {
  /** The same object as the input when no order is shorter. */
  plan: Plan;
  savedMinutes: number;
};

/** Returns `plan` with the least travel. The first stop and both ends of each boat leg keep their positions. */
export function findBestOrder(
  plan: Plan,
  guideIndex: GuideIndex,
  { keepLastStop = false }: { keepLastStop?: boolean } = {},
): BestOrder {
  const { stops } = plan;
  const legs = stops.map((origin) => stops.map((destination) => selectLeg(plan, origin, destination, guideIndex)));
  const fixedStopIndexes = [...stops.keys()].filter(
    (index) => isBoatStop(stops, index) || (keepLastStop && index === stops.length - 1),
  );
  const order = findShortestOrder(
    legs.map((row) => row.map((leg) => leg.travelMinutesFromPrev ?? 0)),
    { fixedStopIndexes },
  );

  const reorderedStops = order.map((stopIndex, position) =>
    replaceLeg(stops[stopIndex]!, position === 0 ? EMPTY_LEG : legs[order[position - 1]!]![stopIndex]!),
  );
  const reorderedPlan = { ...plan, stops: reorderedStops };
  const savedMinutes = computeTimeline(plan).totalMinutes - computeTimeline(reorderedPlan).totalMinutes;
  return { plan: savedMinutes > 0 ? reorderedPlan : plan, savedMinutes };
}

/** Returns whether the stop at `index` is boat-only or an end of a boat leg. */
function isBoatStop(stops: PlanStop[], index: number): boolean {
  const stop = stops[index]!;
  const neighbours = [stops[index - 1], stops[index + 1]];
  return (
    stop.placeSnapshot.isBoatOnly === true || neighbours.some((neighbour) => neighbour && isBoatLeg(stop, neighbour))
  );
}

/**
 * Returns the leg that `destination` would have after `origin`. Minutes that the user entered apply in both
 * directions, so that merely reversing a slow leg is not reported as a saving.
 */
function selectLeg({ stops, mode }: Plan, origin: PlanStop, destination: PlanStop, guideIndex: GuideIndex): Leg {
  if (stops[stops.indexOf(destination) - 1]?.placeId === origin.placeId) return getLeg(destination);
  return findManualLeg(stops, origin.placeId, destination.placeId) ?? computeLeg(origin, destination, mode, guideIndex);
}
