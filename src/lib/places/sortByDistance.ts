import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import type { Place } from '../guide/schema';

export type PlaceDistance = { place: Place; meters: number };

/** Returns `places` with their straight-line distance from `origin`, nearest first. */
export function sortByDistance(places: readonly Place[], origin: Coordinates): PlaceDistance[] {
  return places
    .map((place) => ({ place, meters: getDistanceMeters(origin, place) }))
    .sort((first, second) => first.meters - second.meters);
}
