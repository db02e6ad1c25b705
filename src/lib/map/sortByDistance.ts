import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import type { Place } from '../guide/schema';

/** Returns `places` by their straight-line distance from `origin`, nearest first. */
export function sortByDistance(places: readonly Place[], origin: Coordinates): Place[] {
  return places
    .map((place) => ({ place, meters: getDistanceMeters(origin, place) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ place }) => place);
}
