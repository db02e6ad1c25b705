import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { PlanStop } from '../../../lib/plan/schema';

/** Returns an `onContentSizeChange` handler that scrolls to a newly appended stop once it has been laid out. */
export function useRevealAppendedStop(stops: readonly PlanStop[], scrollRef: RefObject<ScrollView | null>): () => void {
  const previousStopsRef = useRef(stops);
  const isRevealPendingRef = useRef(false);

  useEffect(() => {
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    isRevealPendingRef.current = stops.length > previousStops.length && stops.at(-1)?.id !== previousStops.at(-1)?.id;
  }, [stops]);

  return () => {
    if (isRevealPendingRef.current) scrollRef.current?.scrollToEnd();
    isRevealPendingRef.current = false;
  };
}
