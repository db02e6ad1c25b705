import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { PlanStop } from '../../../lib/plan/schema';

/** The sortable grid takes its new height only after it has measured the row, so the content grows more than once. */
const LAYOUT_TIMEOUT_MILLISECONDS = 1000;

/** Returns an `onContentSizeChange` handler that scrolls to a newly appended stop while it is being laid out. */
export function useRevealAppendedStop(stops: readonly PlanStop[], scrollRef: RefObject<ScrollView | null>): () => void {
  const previousStopsRef = useRef(stops);
  const isRevealingRef = useRef(false);

  useEffect(() => {
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    isRevealingRef.current = stops.length > previousStops.length && stops.at(-1)?.id !== previousStops.at(-1)?.id;
    const timeoutId = setTimeout(() => (isRevealingRef.current = false), LAYOUT_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [stops]);

  return () => {
    if (isRevealingRef.current) scrollRef.current?.scrollToEnd();
  };
}
