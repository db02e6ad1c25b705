import { useMemo } from 'react';

import { useBodrumDate } from '../../hooks/useClock';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { getUpcomingEvents } from '../../lib/events/getUpcomingEvents';
import type { Event } from '../../lib/guide/schema';
import { getBodrumInstant } from '../../lib/time/bodrumTime';

/** Returns the guide's upcoming events in date order, and re-renders at midnight in Bodrum. */
export function useUpcomingEvents(): Event[] {
  const { events } = useGuideIndex().guide;
  const today = useBodrumDate();
  return useMemo(() => getUpcomingEvents(events, getBodrumInstant(today, 0)), [events, today]);
}
