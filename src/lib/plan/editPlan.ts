import type { GuideIndex } from '../guide/guideIndex';
import { MAX_STOP_COUNT, type Place, type TravelMode } from '../guide/schema';
import { createPlaceSnapshot, createStop } from './createPlan';
import { computeLeg, EMPTY_LEG, isBoatLeg, replaceLeg } from './legs';
import type { Plan, PlanStop } from './schema';

export function isPlanFull(plan: Pick<Plan, 'stops'>): boolean {
  return plan.stops.length >= MAX_STOP_COUNT;
}

/** Appends a stop at `place`. A full plan is returned unchanged. */
export function addStop(plan: Plan, place: Place, guideIndex: GuideIndex): Plan {
  return isPlanFull(plan) ? plan : replaceStops(plan, [...plan.stops, createStop(place)], guideIndex);
}

export function removeStop(plan: Plan, stopId: string, guideIndex: GuideIndex): Plan {
  return replaceStops(
    plan,
    plan.stops.filter((stop) => stop.id !== stopId),
    guideIndex,
  );
}

export function moveStop(plan: Plan, fromIndex: number, toIndex: number, guideIndex: GuideIndex): Plan {
  const stops = [...plan.stops];
  stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
  return replaceStops(plan, stops, guideIndex);
}

export function updateStop(
  plan: Plan,
  stopId: string,
  changes: Partial<Pick<PlanStop, 'visitMinutes' | 'note'>>,
): Plan {
  return { ...plan, stops: plan.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop)) };
}

/** Sets the minutes of the leg that arrives at `stopId`. */
export function setManualLeg(plan: Plan, stopId: string, travelMinutes: number): Plan {
  const stops = plan.stops.map((stop): PlanStop =>
    stop.id === stopId ? { ...stop, travelMinutesFromPrev: travelMinutes, travelSource: 'manual' } : stop,
  );
  return { ...plan, stops };
}

/** Returns the leg that arrives at `stopId` to its bundled or estimated value. */
export function resetLeg(plan: Plan, stopId: string, guideIndex: GuideIndex): Plan {
  return recomputeLegs(plan, guideIndex, (_origin, stop) => stop.id === stopId);
}

/** Changes the mode and recomputes the land legs. Minutes entered for a boat leg do not depend on the mode. */
export function setMode(plan: Plan, mode: TravelMode, guideIndex: GuideIndex): Plan {
  if (mode === plan.mode) return plan;
  return recomputeLegs({ ...plan, mode }, guideIndex, (origin, stop) => !isBoatLeg(origin, stop));
}

/** Refreshes the snapshots of listed places and recomputes every leg that is not manual. */
export function recalculateLegs(plan: Plan, guideIndex: GuideIndex): Plan {
  const stops = plan.stops.map((stop) => {
    const place = guideIndex.placesById.get(stop.placeId);
    return place ? { ...stop, placeSnapshot: createPlaceSnapshot(place) } : stop;
  });
  return recomputeLegs({ ...plan, stops }, guideIndex, (_origin, stop) => stop.travelSource !== 'manual');
}

/** Replaces the stop list and recomputes only the legs whose origin changed. */
export function replaceStops(plan: Plan, stops: PlanStop[], guideIndex: GuideIndex): Plan {
  const originIdsByStopId = new Map(plan.stops.map((stop, index) => [stop.id, plan.stops[index - 1]?.placeId]));
  return recomputeLegs(
    { ...plan, stops },
    guideIndex,
    (origin, stop) => originIdsByStopId.get(stop.id) !== origin.placeId,
  );
}

function recomputeLegs(
  plan: Plan,
  guideIndex: GuideIndex,
  isLegStale: (origin: PlanStop, stop: PlanStop) => boolean,
): Plan {
  const stops = plan.stops.map((stop, index) => {
    const origin = plan.stops[index - 1];
    if (!origin) return stop.travelMinutesFromPrev === undefined ? stop : replaceLeg(stop, EMPTY_LEG);
    return isLegStale(origin, stop) ? replaceLeg(stop, computeLeg(origin, stop, plan.mode, guideIndex)) : stop;
  });
  return { ...plan, stops };
}
