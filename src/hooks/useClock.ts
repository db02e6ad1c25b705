import { useMemo, useSyncExternalStore } from 'react';

import { getBodrumDate, MILLISECONDS_PER_MINUTE } from '../lib/time/bodrumTime';
import type { CalendarDate } from '../lib/time/calendarDate';
import { useServices } from '../services/ServicesContext';

/** Returns today's date in Bodrum, and re-renders when it changes. */
export function useBodrumDate(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getBodrumDate(clock.getTime()));
}

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentMinute(): Date {
  const { clock } = useServices();
  const epochMinutes = useSyncExternalStore(clock.subscribe, () =>
    Math.floor(clock.getTime().getTime() / MILLISECONDS_PER_MINUTE),
  );
  return useMemo(() => new Date(epochMinutes * MILLISECONDS_PER_MINUTE), [epochMinutes]);
}
