import type { GuideIndex } from '../guide/guideIndex';
import { MAX_STOP_COUNT, type Place, type TravelMode } from '../guide/schema';
import { createStop, refreshSnapshot } from './createPlan';
import { computeLeg, EMPTY_LEG, findManualLeg, isBoatLeg, type Leg, replaceLeg } from './legs';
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
  return updateLegs(plan, (origin, stop) =>
    stop.id === stopId ? computeLeg(origin, stop, plan.mode, guideIndex) : undefined,
  );
}

/** Changes the mode and recomputes the legs. Minutes entered for a boat leg do not depend on the mode. */
export function setMode(plan: Plan, mode: TravelMode, guideIndex: GuideIndex): Plan {
  if (mode === plan.mode) return plan;
  return updateLegs({ ...plan, mode }, (origin, stop) =>
    isBoatLeg(origin, stop) && stop.travelSource === 'manual' ? undefined : computeLeg(origin, stop, mode, guideIndex),
  );
}

/** Refreshes the snapshots of listed places and recomputes every leg. A manual leg keeps its minutes. */
export function recalculateLegs(plan: Plan, guideIndex: GuideIndex): Plan {
  const stops = plan.stops.map((stop) => refreshSnapshot(stop, guideIndex));
  return updateLegs({ ...plan, stops }, (origin, stop) => {
    const leg = computeLeg(origin, stop, plan.mode, guideIndex);
    const { travelMinutesFromPrev, travelSource } = stop;
    return travelSource === 'manual' ? { ...leg, travelMinutesFromPrev, travelSource } : leg;
  });
}

/** Replaces the stop list. A leg whose origin changed takes the minutes entered for its pair, or is recomputed. */
function replaceStops(plan: Plan, stops: PlanStop[], guideIndex: GuideIndex): Plan {
  const originIdsByStopId = new Map(plan.stops.map((stop, index) => [stop.id, plan.stops[index - 1]?.placeId]));
  return updateLegs({ ...plan, stops }, (origin, stop) => {
    if (originIdsByStopId.get(stop.id) === origin.placeId) return undefined;
    return findManualLeg(plan.stops, origin.placeId, stop.placeId) ?? computeLeg(origin, stop, plan.mode, guideIndex);
  });
}

/** Clears the first stop's leg and gives each other stop the result of `getNewLeg`; undefined keeps its leg. */
function updateLegs(plan: Plan, getNewLeg: (origin: PlanStop, stop: PlanStop) => Leg | undefined): Plan {
  const stops = plan.stops.map((stop, index) => {
    const origin = plan.stops[index - 1];
    if (!origin) return stop.travelMinutesFromPrev === undefined ? stop : replaceLeg(stop, EMPTY_LEG);
    const leg = getNewLeg(origin, stop);
    return leg ? replaceLeg(stop, leg) : stop;
  });
  return { ...plan, stops };
}
