import { useMemo } from 'react';

import type { Place } from '../lib/guide/schema';
import { useAppStore } from './useAppStore';
import { useGuideIndex } from './useGuideIndex';

/** Returns the favourites that the guide lists, most recent first. */
export function useFavouritePlaces(): Place[] {
  const { placesById } = useGuideIndex();
  const placeIds = useAppStore('favourites', (state) => state.placeIds);
  return useMemo(() => placeIds.flatMap((placeId) => placesById.get(placeId) ?? []), [placeIds, placesById]);
}
