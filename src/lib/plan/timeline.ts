import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import type { GuideIndex } from '../guide/guideIndex';
import { MINUTES_PER_DAY, parseClockTime } from '../time/clockTime';
import { estimateLeg, type LegEstimate } from './estimateLeg';
import { findBundledLegs } from './legs';
import type { PlanContent, PlanStop } from './schema';

const MAX_DETOUR_RATIO = 1.1;

/** Times are minutes after midnight of the plan's date, and exceed 1440 on the next day. */
export type Timeline = {
  visits: { arrivalMinutes: number; departureMinutes: number }[];
  startMinutes: number;
  endMinutes: number;
  totalMinutes: number;
  /** True while a boat leg has no minutes; that leg counts as 0. */
  isIncomplete: boolean;
  isPastMidnight: boolean;
};

export function computeTimeline({ startTime, stops }: Pick<PlanContent, 'startTime' | 'stops'>): Timeline {
  const startMinutes = parseClockTime(startTime);
  let endMinutes = startMinutes;
  const visits = stops.map((stop, index) => {
    const arrivalMinutes = endMinutes + (index === 0 ? 0 : (stop.travelMinutesFromPrev ?? 0));
    endMinutes = arrivalMinutes + stop.visitMinutes;
    return { arrivalMinutes, departureMinutes: endMinutes };
  });
  return {
    visits,
    startMinutes,
    endMinutes,
    totalMinutes: endMinutes - startMinutes,
    isIncomplete: stops.some((stop, index) => index > 0 && stop.travelMinutesFromPrev === undefined),
    isPastMidnight: endMinutes > MINUTES_PER_DAY,
  };
}

/**
 * Estimates the leg between the start area's centre and `stop`; undefined for a boat-only stop or an unknown area. A
 * bundled leg between `stop` and a place on the way replaces that part of the estimate.
 */
export function estimateAreaLeg(
  { startAreaId, mode }: Pick<PlanContent, 'startAreaId' | 'mode'>,
  stop: PlanStop,
  guideIndex: GuideIndex,
): LegEstimate | undefined {
  const area = guideIndex.areasById.get(startAreaId);
  if (!area || stop.placeSnapshot.isBoatOnly) return undefined;
  for (const { otherPlaceId, leg } of findBundledLegs(stop.placeId, mode, guideIndex)) {
    const waypoint = guideIndex.placesById.get(otherPlaceId);
    if (!waypoint || !isOnTheWay(area, waypoint, stop.placeSnapshot)) continue;
    const { travelMinutes, travelMeters } = estimateLeg(area, waypoint, mode);
    return {
      travelMinutes: travelMinutes + (leg.travelMinutesFromPrev ?? 0),
      travelMeters: travelMeters + (leg.travelMeters ?? 0),
    };
  }
  return estimateLeg(area, stop.placeSnapshot, mode);
}

function isOnTheWay(origin: Coordinates, waypoint: Coordinates, destination: Coordinates): boolean {
  const detourMeters = getDistanceMeters(origin, waypoint) + getDistanceMeters(waypoint, destination);
  return detourMeters <= getDistanceMeters(origin, destination) * MAX_DETOUR_RATIO;
}
