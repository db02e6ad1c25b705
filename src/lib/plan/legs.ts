import type { GuideIndex } from '../guide/guideIndex';
import type { ItineraryStop, TravelMode } from '../guide/schema';
import { estimateLeg } from './estimateLeg';
import type { PlanStop } from './schema';

export type Leg = Pick<ItineraryStop, 'travelMinutesFromPrev' | 'travelMeters' | 'travelSource'>;

export type LegEndpoint = Pick<PlanStop, 'placeId' | 'placeSnapshot'>;

type BundledLeg = { otherPlaceId: string; leg: Leg };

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
  const bundledLeg = findBundledLegs(origin.placeId, mode, guideIndex).find(
    ({ otherPlaceId }) => otherPlaceId === destination.placeId,
  );
  if (bundledLeg) return bundledLeg.leg;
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

/** Returns the minutes that the user entered between the two places in `stops`, in this direction or else the other. */
export function findManualLeg(stops: PlanStop[], originId: string, destinationId: string): Leg | undefined {
  const findStop = (fromId: string, toId: string): PlanStop | undefined =>
    stops.find(
      (stop, index) => stop.travelSource === 'manual' && stop.placeId === toId && stops[index - 1]?.placeId === fromId,
    );
  const manualStop = findStop(originId, destinationId) ?? findStop(destinationId, originId);
  return manualStop && getLeg(manualStop);
}

/** Returns the guide's bundled legs that start or end at `placeId`. A bundled leg applies in both directions. */
export function findBundledLegs(placeId: string, mode: TravelMode, guideIndex: GuideIndex): BundledLeg[] {
  const bundledLegs: BundledLeg[] = [];
  for (const itinerary of guideIndex.guide.itineraries) {
    if (itinerary.mode !== mode) continue;
    itinerary.stops.forEach((stop, index) => {
      const origin = itinerary.stops[index - 1];
      if (!origin || stop.travelSource !== 'bundled') return;
      if (origin.placeId === placeId) bundledLegs.push({ otherPlaceId: stop.placeId, leg: getLeg(stop) });
      if (stop.placeId === placeId) bundledLegs.push({ otherPlaceId: origin.placeId, leg: getLeg(stop) });
    });
  }
  return bundledLegs;
}
