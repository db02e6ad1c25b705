import { getDistanceMeters } from '../geo/coordinates';
import type { Place } from '../guide/schema';

const MAX_NEARBY_COUNT = 4;
const MAX_NEARBY_METERS = 3000;

export type NearbyPlace = { place: Place; meters: number };

/** Returns the few places closest to `origin` in a straight line, nearest first. */
export function findNearbyPlaces(origin: Place, places: readonly Place[]): NearbyPlace[] {
  return places
    .filter((place) => place.id !== origin.id)
    .map((place) => ({ place, meters: getDistanceMeters(origin, place) }))
    .filter(({ meters }) => meters <= MAX_NEARBY_METERS)
    .sort((first, second) => first.meters - second.meters)
    .slice(0, MAX_NEARBY_COUNT);
}
