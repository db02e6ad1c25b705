import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import { createSingleRecord } from '../lib/storage/singleRecord';

export type FavouritesState = {
  /** Most recent first. An id stays when the guide drops its place. */
  placeIds: string[];
  load: () => Promise<void>;
  toggleFavourite: (placeId: string) => void;
};

export function createFavouritesStore(storage: KeyValueStorage, onWriteError: () => void): StoreApi<FavouritesState> {
  const record = createSingleRecord(storage, 'favourites', v.array(v.string()));
  return createStore((set, get) => ({
    placeIds: [],
    load: async () => set({ placeIds: (await record.read()) ?? [] }),
    toggleFavourite(placeId) {
      const previousIds = get().placeIds;
      const placeIds = previousIds.includes(placeId)
        ? previousIds.filter((id) => id !== placeId)
        : [placeId, ...previousIds];
      set({ placeIds });
      record.write(placeIds).catch(onWriteError);
    },
  }));
}
