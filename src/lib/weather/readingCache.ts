import { createStore, type StoreApi } from 'zustand/vanilla';

import { MILLISECONDS_PER_MINUTE } from '../time/bodrumTime';
import { runWithTimeout } from '../time/runWithTimeout';
import { WeatherRefusedError } from './weatherSource';

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;
const READING_LIFETIME_MINUTES = 30;
const FAILURE_RETRY_MINUTES = 2;
/** The quota is per IP address, which a whole hotel may share. */
const MIN_REFUSAL_RETRY_MINUTES = 30;

export type FetchReading<Reading> = (signal: AbortSignal) => Promise<Reading>;

/** The outcome of the last request. No request is sent for `lifetimeMinutes` after `requestedAt`. */
export type CacheEntry<Reading> = { requestedAt: Date; lifetimeMinutes: number } & (
  { status: 'success'; reading: Reading } | { status: 'failed' | 'refused' }
);

export type ReadingCache<Reading> = StoreApi<{
  entry?: CacheEntry<Reading>;
  /** Sends a request unless one is pending or `entry` is fresh at `now`. Never rejects. */
  refresh: (now: Date) => Promise<void>;
  /** Ends the retry delay after a failure, but not after a refusal. */
  clearFailure: () => void;
}>;

export function createReadingCache<Reading>(fetchReading: FetchReading<Reading>): ReadingCache<Reading> {
  let isRequestPending = false;
  return createStore((set, get) => ({
    async refresh(now) {
      const { entry } = get();
      if (isRequestPending || (entry && isFresh(entry, now))) return;
      isRequestPending = true;
      const newEntry = await requestEntry(fetchReading, now);
      isRequestPending = false;
      set({ entry: newEntry });
    },
    clearFailure() {
      if (get().entry?.status === 'failed') set({ entry: undefined });
    },
  }));
}

/** An entry from the future, after the clock was set back, has an unknown age and is not fresh. */
export function isFresh({ requestedAt, lifetimeMinutes }: CacheEntry<unknown>, now: Date): boolean {
  const ageMinutes = (now.getTime() - requestedAt.getTime()) / MILLISECONDS_PER_MINUTE;
  return ageMinutes >= 0 && ageMinutes < lifetimeMinutes;
}

async function requestEntry<Reading>(
  fetchReading: FetchReading<Reading>,
  requestedAt: Date,
): Promise<CacheEntry<Reading>> {
  try {
    const reading = await runWithTimeout(fetchReading, REQUEST_TIMEOUT_MILLISECONDS);
    return { status: 'success', reading, requestedAt, lifetimeMinutes: READING_LIFETIME_MINUTES };
  } catch (error) {
    if (error instanceof WeatherRefusedError) {
      const lifetimeMinutes = Math.max(MIN_REFUSAL_RETRY_MINUTES, (error.retryAfterSeconds ?? 0) / 60);
      return { status: 'refused', requestedAt, lifetimeMinutes };
    }
    return { status: 'failed', requestedAt, lifetimeMinutes: FAILURE_RETRY_MINUTES };
  }
}
