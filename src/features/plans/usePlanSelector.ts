import isEqual from 'fast-deep-equal';
import { useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { useStores } from '../../hooks/useAppStore';
import type { Plan } from '../../lib/plan/schema';
import type { Stores } from '../../store/createStores';

/** Returns the plan as the user last left it: its draft, or else the saved plan. */
export function getCurrentPlan(stores: Stores, planId: string): Plan | undefined {
  return stores.drafts.getState().draftsById[planId] ?? stores.plans.getState().plansById[planId];
}

/** Subscribes to part of the current plan, compared by value. Returns undefined when the plan does not exist. */
export function usePlanSelector<Selection>(planId: string, selector: (plan: Plan) => Selection): Selection | undefined {
  const stores = useStores();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = [stores.drafts.subscribe(listener), stores.plans.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStoreWithSelector(
    subscribe,
    () => getCurrentPlan(stores, planId),
    undefined,
    (plan) => plan && selector(plan),
    isEqual,
  );
}
