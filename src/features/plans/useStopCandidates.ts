import { useMemo } from 'react';

import { useFavouritePlaces } from '../../hooks/useFavouritePlaces';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { type Coordinates, getDistanceMeters } from '../../lib/geo/coordinates';
import type { Category, Place } from '../../lib/guide/schema';

type StopCandidate = { place: Place; distanceMeters: number };

export type CandidateRow = StopCandidate | { headingKey: 'common.favourites' | 'addStop.nearest' };

/**
 * Returns the search results or, for a blank query, the favourites and then the other places nearest to `origin`,
 * with those already in the plan last.
 */
export function useStopCandidates(
  origin: Coordinates,
  plannedPlaceIds: readonly string[],
  query: string,
  category: Category | undefined,
): CandidateRow[] {
  const { places } = useGuideIndex().guide;
  const favouritePlaces = useFavouritePlaces();
  const searchResults = usePlaceSearch(query);

  return useMemo(() => {
    const toCandidates = (candidatePlaces: Place[]): StopCandidate[] =>
      candidatePlaces
        .filter((place) => category === undefined || place.category === category)
        .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) }));
    if (searchResults) return toCandidates(searchResults);

    const getRank = ({ place }: StopCandidate): number => (plannedPlaceIds.includes(place.id) ? 1 : 0);
    const favourites = toCandidates(favouritePlaces);
    const others = toCandidates(places.filter((place) => !favouritePlaces.includes(place))).sort(
      (first, second) => getRank(first) - getRank(second) || first.distanceMeters - second.distanceMeters,
    );
    const rows: CandidateRow[] = [];
    if (favourites.length > 0) rows.push({ headingKey: 'common.favourites' }, ...favourites);
    if (others.length > 0) rows.push({ headingKey: 'addStop.nearest' }, ...others);
    return rows;
  }, [origin, plannedPlaceIds, category, places, favouritePlaces, searchResults]);
}
