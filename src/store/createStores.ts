import type { StoreApi } from 'zustand/vanilla';

import { serializeWrites } from '../lib/storage/keyValueStorage';
import type { Services } from '../services/types';
import { createDelaysStore, type DelaysState } from './delaysStore';
import { createDraftsStore, type DraftsState } from './draftsStore';
import { createFavouritesStore, type FavouritesState } from './favouritesStore';
import { createGuideStore, type GuideState } from './guideStore';
import { createPlansStore, type PlansState } from './plansStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

export type StoreStates = {
  toasts: ToastState;
  settings: SettingsState;
  favourites: FavouritesState;
  guide: GuideState;
  plans: PlansState;
  drafts: DraftsState;
  delays: DelaysState;
};

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  const storage = serializeWrites(services.storage);
  const toasts = createToastStore();
  const reportWriteError = (): void =>
    toasts.getState().showToast({ messageKey: 'common.preferenceNotSaved', isError: true });
  const plans = createPlansStore(storage, services.clock);
  return {
    toasts,
    settings: createSettingsStore(storage, reportWriteError),
    favourites: createFavouritesStore(storage, reportWriteError),
    guide: createGuideStore({ ...services, storage }),
    plans,
    drafts: createDraftsStore(storage, plans),
    delays: createDelaysStore(storage, reportWriteError),
  };
}

/** Resolves when Home can be shown. Plans and drafts continue to load after that. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().load(),
    stores.favourites.getState().load(),
    stores.delays.getState().load(),
    stores.guide.getState().load(),
  ]);
  loadPlansAndDrafts(stores);
}

export function loadPlansAndDrafts(stores: Stores): void {
  void stores.plans.getState().load();
  void stores.drafts.getState().load();
}
