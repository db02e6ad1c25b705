import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Plan, planSchema } from '../lib/plan/schema';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import { createRecordCollection } from '../lib/storage/recordCollection';
import type { Clock } from '../services/types';

/** Each write changes `plansById` only after storage has accepted it, and rejects otherwise. */
export type PlansState = {
  status: 'loading' | 'ready' | 'failed';
  plansById: Readonly<Record<string, Plan>>;
  unreadableCount: number;
  load: () => Promise<void>;
  /** Stores `plan` with the current time as `updatedAt`. */
  savePlan: (plan: Plan) => Promise<void>;
  /** Stores `plan` unchanged, so that it returns to its position in the list. */
  restorePlan: (plan: Plan) => Promise<void>;
  deletePlan: (planId: string) => Promise<void>;
};

export function createPlansStore(storage: KeyValueStorage, clock: Clock): StoreApi<PlansState> {
  const records = createRecordCollection(storage, 'plan', planSchema);
  return createStore((set, get) => {
    async function writePlan(plan: Plan): Promise<void> {
      await records.write(plan);
      set({ plansById: { ...get().plansById, [plan.id]: plan } });
    }

    return {
      status: 'loading',
      plansById: {},
      unreadableCount: 0,
      async load() {
        set({ status: 'loading' });
        try {
          const { recordsById, unreadableCount } = await records.readAll();
          // A plan saved while the others were loading is the newer one.
          set({ status: 'ready', plansById: { ...recordsById, ...get().plansById }, unreadableCount });
        } catch {
          set({ status: 'failed' });
        }
      },
      savePlan: (plan) => writePlan({ ...plan, title: plan.title.trim(), updatedAt: clock.getTime().toISOString() }),
      restorePlan: writePlan,
      async deletePlan(planId) {
        await records.remove(planId);
        const { [planId]: deletedPlan, ...plansById } = get().plansById;
        set({ plansById });
      },
    };
  });
}
