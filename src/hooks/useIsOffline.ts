import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

export function useIsOffline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}
