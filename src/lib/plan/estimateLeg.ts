import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import type { TravelMode } from '../guide/schema';

const DETOUR_FACTOR = 1.3;
const METERS_PER_HOUR: Record<TravelMode, number> = { walk: 4500, drive: 35000 };

export type LegEstimate = { travelMinutes: number; travelMeters: number };

/** Estimates a land leg from the straight-line distance. Minutes round up. */
export function estimateLeg(origin: Coordinates, destination: Coordinates, mode: TravelMode): LegEstimate {
  const routeMeters = getDistanceMeters(origin, destination) * DETOUR_FACTOR;
  return {
    travelMinutes: Math.ceil((routeMeters * 60) / METERS_PER_HOUR[mode]),
    travelMeters: Math.round(routeMeters),
  };
}
