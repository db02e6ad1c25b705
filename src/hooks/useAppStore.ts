import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Stores, StoreStates } from '../store/createStores';

export const StoresContext = createContext<Stores | undefined>(undefined);

/** Returns the stores without subscribing, for reading the latest state in an event handler. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

/** Subscribes to part of the store `name`. `selector` must return a stable value, not a new object. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useStores()[name];
  return useStore(store, selector);
}
