import { useMemo } from 'react';

import type { Guide, Place } from '../lib/guide/schema';
import { createSearchIndex, searchPlaces } from '../lib/search/placeSearch';
import { useGuideIndex } from './useGuideIndex';

type SearchIndex = ReturnType<typeof createSearchIndex>;

/** One index per guide, shared by every search field and built on the first query. */
const searchIndexesByGuide = new WeakMap<Guide, SearchIndex>();

/** Returns the places that match `query`, best first, or undefined for a blank query. */
export function usePlaceSearch(query: string): Place[] | undefined {
  const { guide } = useGuideIndex();
  return useMemo(() => (query.trim() === '' ? undefined : searchPlaces(getSearchIndex(guide), query)), [guide, query]);
}

function getSearchIndex(guide: Guide): SearchIndex {
  const searchIndex = searchIndexesByGuide.get(guide) ?? createSearchIndex(guide);
  searchIndexesByGuide.set(guide, searchIndex);
  return searchIndex;
}
