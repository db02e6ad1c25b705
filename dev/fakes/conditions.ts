import { createStore, type StoreApi } from 'zustand/vanilla';

/** `slow` never answers. `badHash` affects only the guide host. */
export const HOST_RESPONSES = ['normal', 'slow', 'refused', 'badHash'] as const;
export const LOCATION_RESPONSES = ['granted', 'denied', 'switchedOff', 'slow'] as const;

/** The simulated circumstances that every fake reads. The dev menu and the tests change them. */
export type Conditions = {
  isOffline: boolean;
  isMetered: boolean;
  hostResponse: (typeof HOST_RESPONSES)[number];
  /** Whether the guide host has a newer version than the bundled one. */
  hasGuideUpdate: boolean;
  locationResponse: (typeof LOCATION_RESPONSES)[number];
  isStorageFull: boolean;
  /** Whether listing the storage's keys fails, so that no plan loads. */
  isStorageLocked: boolean;
  /** Whether the map throws while rendering. */
  isMapCrashing: boolean;
  /** An ISO timestamp that replaces the real time. */
  fixedTime?: string;
  isMenuHidden: boolean;
};

export type ConditionsStore = StoreApi<Conditions>;

export function createConditionsStore(overrides: Partial<Conditions> = {}): ConditionsStore {
  return createStore<Conditions>(() => ({
    isOffline: false,
    isMetered: false,
    hostResponse: 'normal',
    hasGuideUpdate: false,
    locationResponse: 'granted',
    isStorageFull: false,
    isStorageLocked: false,
    isMapCrashing: false,
    isMenuHidden: false,
    ...overrides,
  }));
}
