import type { Place } from '../guide/schema';
import { type PlaceDistance, sortByDistance } from './sortByDistance';

const MAX_NEARBY_COUNT = 4;
const MAX_NEARBY_METERS = 3000;

/** Returns the few places closest to `origin` in a straight line, nearest first. */
export function findNearbyPlaces(origin: Place, places: readonly Place[]): PlaceDistance[] {
  return sortByDistance(places, origin)
    .filter(({ place, meters }) => place.id !== origin.id && meters <= MAX_NEARBY_METERS)
    .slice(0, MAX_NEARBY_COUNT);
}
