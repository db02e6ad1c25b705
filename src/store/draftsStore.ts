import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Plan, planSchema } from '../lib/plan/schema';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import { createRecordCollection } from '../lib/storage/recordCollection';
import type { PlansState } from './plansStore';

/** A draft exists for each plan that is new or has unsaved changes. Every change is written to storage. */
export type DraftsState = {
  draftsById: Readonly<Record<string, Plan>>;
  unreadableCount: number;
  /** True while the latest draft write has failed, so that a process kill would lose changes. */
  hasWriteFailed: boolean;
  load: () => Promise<void>;
  putDraft: (draft: Plan) => void;
  /** Applies `edit` to the plan's draft, or to a new draft of the saved plan. */
  editDraft: (planId: string, edit: (plan: Plan) => Plan) => void;
  /** Saves the draft as the plan. A failed write rejects and keeps the draft. */
  saveDraft: (planId: string) => Promise<void>;
  discardDraft: (planId: string) => void;
};

export function createDraftsStore(storage: KeyValueStorage, plansStore: StoreApi<PlansState>): StoreApi<DraftsState> {
  const records = createRecordCollection(storage, 'draft', planSchema);
  return createStore((set, get) => {
    function trackWrite(write: Promise<void>): void {
      const setWriteFailed = (hasWriteFailed: boolean): void => {
        if (hasWriteFailed !== get().hasWriteFailed) set({ hasWriteFailed });
      };
      write.then(
        () => setWriteFailed(false),
        () => setWriteFailed(true),
      );
    }

    return {
      draftsById: {},
      unreadableCount: 0,
      hasWriteFailed: false,
      async load() {
        // plansStore reports a storage that cannot list its keys.
        const result = await records.readAll().catch(() => undefined);
        if (result)
          set({ draftsById: { ...result.recordsById, ...get().draftsById }, unreadableCount: result.unreadableCount });
      },
      putDraft(draft) {
        set({ draftsById: { ...get().draftsById, [draft.id]: draft } });
        trackWrite(records.write(draft));
      },
      editDraft(planId, edit) {
        const savedPlan = plansStore.getState().plansById[planId];
        const plan = get().draftsById[planId] ?? savedPlan;
        if (!plan) return;
        const draft = edit(plan);
        if (isEqual(draft, savedPlan)) get().discardDraft(planId);
        else get().putDraft(draft);
      },
      async saveDraft(planId) {
        const draft = get().draftsById[planId];
        if (!draft) return;
        await plansStore.getState().savePlan(draft);
        // An edit made during the write is not in the saved plan, so its draft stays.
        if (get().draftsById[planId] === draft) get().discardDraft(planId);
      },
      discardDraft(planId) {
        const { [planId]: draft, ...draftsById } = get().draftsById;
        if (!draft) return;
        set({ draftsById });
        trackWrite(records.remove(planId));
      },
    };
  });
}
