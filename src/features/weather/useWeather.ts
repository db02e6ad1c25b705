import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useCurrentMinute } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Coordinates } from '../../lib/geo/coordinates';
import { createReadingCache, isFresh, type ReadingCache } from '../../lib/weather/readingCache';
import { type AirReading, OFFSHORE_POSITION, type SeaReading } from '../../lib/weather/weatherSource';
import { useServices } from '../../services/ServicesContext';

type ReadingState<Reading> = { isLoading: boolean; reading?: Reading };

export type Weather = { isLoading: boolean; air?: AirReading; sea?: SeaReading };

/** Returns the current readings. They are requested separately, so the sea's failure or delay does not affect the air. */
export function useWeather({ lat, lon }: Coordinates): Weather {
  const { weather } = useServices();
  const airCache = useMemo(
    () => createReadingCache((signal) => weather.fetchAirReading({ lat, lon }, signal)),
    [weather, lat, lon],
  );
  const seaCache = useMemo(
    () => createReadingCache((signal) => weather.fetchSeaReading(OFFSHORE_POSITION, signal)),
    [weather],
  );
  const air = useFreshReading(airCache);
  const sea = useFreshReading(seaCache);
  return { isLoading: air.isLoading, air: air.reading, sea: sea.reading };
}

/** Refreshes `cache` while the screen is focused and online. Returns no reading offline or once it has expired. */
function useFreshReading<Reading>(cache: ReadingCache<Reading>): ReadingState<Reading> {
  const { entry, refresh, clearFailure } = useStore(cache);
  const now = useCurrentMinute();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) clearFailure();
  }, [isOffline, clearFailure]);

  // `entry` is a dependency because a response that arrives after a long suspension has already expired.
  useEffect(() => {
    if (isFocused && !isOffline) void refresh(now);
  }, [isFocused, isOffline, now, entry, refresh]);

  if (isOffline) return { isLoading: false };
  if (entry === undefined) return { isLoading: true };
  // A retry after a failure shows no placeholder, which would move the page at each attempt.
  if (entry.status !== 'success') return { isLoading: false };
  return isFresh(entry, now) ? { isLoading: false, reading: entry.reading } : { isLoading: true };
}
