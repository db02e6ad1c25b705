import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import { createSingleRecord } from '../lib/storage/singleRecord';
import { addCalendarDays } from '../lib/time/calendarDate';
import { type DatedPlan, type Delay, type DelayLog, delayLogSchema } from '../lib/today/delays';

/** Delays are stored apart from plans, so they change neither a saved plan nor its draft. */
export type DelaysState = {
  logsByPlanId: Readonly<Record<string, DelayLog>>;
  load: () => Promise<void>;
  /** Replaces the delays of `plan`, and drops the logs that are more than a day older than it. */
  setDelays: (plan: DatedPlan, delays: Delay[]) => void;
};

export function createDelaysStore(storage: KeyValueStorage, onWriteError: () => void): StoreApi<DelaysState> {
  const record = createSingleRecord(storage, 'delays', v.record(v.string(), delayLogSchema));
  return createStore((set, get) => ({
    logsByPlanId: {},
    load: async () => set({ logsByPlanId: (await record.read()) ?? {} }),
    setDelays({ id, date, startTime }, delays) {
      const oldestDate = addCalendarDays(date, -1);
      const recentLogs = Object.entries(get().logsByPlanId).filter(([, log]) => log.date >= oldestDate);
      const logsByPlanId = { ...Object.fromEntries(recentLogs), [id]: { date, startTime, delays } };
      set({ logsByPlanId });
      record.write(logsByPlanId).catch(onWriteError);
    },
  }));
}
