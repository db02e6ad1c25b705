import type { GuideIndex } from '../guide/guideIndex';
import type { ItineraryStop, TravelMode } from '../guide/schema';
import { estimateLeg } from './estimateLeg';
import type { PlanStop } from './schema';

export type Leg = Pick<ItineraryStop, 'travelMinutesFromPrev' | 'travelMeters' | 'travelSource'>;

export type LegEndpoint = Pick<PlanStop, 'placeId' | 'placeSnapshot'>;

/** The travel fields of a first stop, and of a boat leg whose minutes the user has not entered. */
export const EMPTY_LEG: Leg = { travelSource: 'estimate' };

export function isBoatLeg(origin: LegEndpoint, destination: LegEndpoint): boolean {
  if (origin.placeId === destination.placeId) return false;
  return origin.placeSnapshot.isBoatOnly === true || destination.placeSnapshot.isBoatOnly === true;
}

/** Returns the guide's bundled leg for the pair and mode, or else the estimate. A boat leg has no estimate. */
export function computeLeg(
  origin: LegEndpoint,
  destination: LegEndpoint,
  mode: TravelMode,
  guideIndex: GuideIndex,
): Leg {
  const bundledLeg = findBundledLeg(origin.placeId, destination.placeId, mode, guideIndex);
  if (bundledLeg) return bundledLeg;
  if (isBoatLeg(origin, destination)) return EMPTY_LEG;
  const { travelMinutes, travelMeters } = estimateLeg(origin.placeSnapshot, destination.placeSnapshot, mode);
  return { travelMinutesFromPrev: travelMinutes, travelMeters, travelSource: 'estimate' };
}

/** Returns `stop` with `leg` as its only travel fields. */
export function replaceLeg(stop: PlanStop, leg: Leg): PlanStop {
  const { id, placeId, visitMinutes, note, placeSnapshot } = stop;
  return { id, placeId, visitMinutes, note, placeSnapshot, ...leg };
}

/** Returns the travel fields of `stop`. */
export function getLeg({ travelMinutesFromPrev, travelMeters, travelSource }: Leg): Leg {
  return { travelMinutesFromPrev, travelMeters, travelSource };
}

/** A bundled leg applies in both directions. */
function findBundledLeg(
  originId: string,
  destinationId: string,
  mode: TravelMode,
  guideIndex: GuideIndex,
): Leg | undefined {
  for (const itinerary of guideIndex.guide.itineraries) {
    if (itinerary.mode !== mode) continue;
    const bundledStop = itinerary.stops.find((stop, index) => {
      if (stop.travelSource !== 'bundled') return false;
      const previousId = itinerary.stops[index - 1]?.placeId;
      return (
        (previousId === originId && stop.placeId === destinationId) ||
        (previousId === destinationId && stop.placeId === originId)
      );
    });
    if (bundledStop) return getLeg(bundledStop);
  }
  return undefined;
}
