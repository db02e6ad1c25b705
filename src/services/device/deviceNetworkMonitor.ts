import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../types';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // NetInfo otherwise probes a Google host on iOS. configure() drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connection = createStore<{ state?: NetInfoState }>(() => ({}));
  NetInfo.addEventListener((state) => connection.setState({ state }));
  return {
    // isInternetReachable is always false on iOS without the probe.
    isOffline: () => connection.getState().state?.isConnected === false,
    isMetered: () => connection.getState().state?.details?.isConnectionExpensive !== false,
    subscribe: connection.subscribe,
  };
}
