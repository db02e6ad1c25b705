import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../lib/settings/schema';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import { createSingleRecord } from '../lib/storage/singleRecord';

export type SettingsState = {
  settings: Settings;
  load: () => Promise<void>;
  /** Applies `changes` at once, then stores them. */
  updateSettings: (changes: Partial<Settings>) => void;
};

export function createSettingsStore(storage: KeyValueStorage, onWriteError: () => void): StoreApi<SettingsState> {
  const record = createSingleRecord(storage, 'settings', settingsSchema);
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    load: async () => set({ settings: (await record.read()) ?? DEFAULT_SETTINGS }),
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      record.write(settings).catch(onWriteError);
    },
  }));
}
