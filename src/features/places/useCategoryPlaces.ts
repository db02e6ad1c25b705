import { useMemo } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Category, Place } from '../../lib/guide/schema';
import { filterPlaces, type PlaceFilters } from '../../lib/places/filterPlaces';
import { sortByName } from '../../lib/places/sortByName';

type CategoryPlaces = {
  allPlaces: Place[];
  /** Best match first, or by name when `query` is blank. */
  matchingPlaces: Place[];
  /** How many more places would match if unverified facilities counted. */
  unverifiedMatchCount: number;
};

export function useCategoryPlaces(category: Category, query: string, filters: PlaceFilters): CategoryPlaces {
  const { language } = useLocalization();
  const { guide } = useGuideIndex();
  const searchResults = usePlaceSearch(query);
  const allPlaces = useMemo(() => {
    const places = guide.places.filter((place) => place.category === category);
    return sortByName(places, language);
  }, [guide, category, language]);

  return useMemo(() => {
    const candidates = searchResults?.filter((place) => place.category === category) ?? allPlaces;
    const matchingPlaces = filterPlaces(candidates, filters);
    const possiblePlaces = filterPlaces(candidates, { ...filters, includesUnverified: true });
    return { allPlaces, matchingPlaces, unverifiedMatchCount: possiblePlaces.length - matchingPlaces.length };
  }, [searchResults, allPlaces, category, filters]);
}
