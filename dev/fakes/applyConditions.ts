import type { Services, Subscribe } from '../../src/services/types';
import type { ConditionsStore } from './conditions';

type ConditionalServices = Pick<Services, 'storage' | 'clock' | 'network'>;

/** Wraps the storage, clock and network so that `conditions` can override them. */
export function applyConditions(
  { storage, clock, network }: ConditionalServices,
  conditions: ConditionsStore,
): ConditionalServices {
  function subscribeWithConditions(subscribe: Subscribe): Subscribe {
    return (listener) => {
      const unsubscribeFunctions = [subscribe(listener), conditions.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    storage: {
      ...storage,
      async getAllKeys() {
        if (conditions.getState().isStorageLocked) throw new Error('Cannot list keys: the simulated storage is locked');
        return storage.getAllKeys();
      },
      async setItem(key, value) {
        if (conditions.getState().isStorageFull)
          throw new Error(`Cannot write "${key}": the simulated storage is full`);
        await storage.setItem(key, value);
      },
    },
    clock: {
      getTime: () => new Date(conditions.getState().fixedTime ?? clock.getTime()),
      subscribe: subscribeWithConditions(clock.subscribe),
    },
    network: {
      isOffline: () => conditions.getState().isOffline || network.isOffline(),
      isMetered: () => conditions.getState().isMetered,
      subscribe: subscribeWithConditions(network.subscribe),
    },
  };
}
