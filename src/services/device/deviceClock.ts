import { AppState } from 'react-native';

import { MILLISECONDS_PER_MINUTE } from '../../lib/time/bodrumTime';
import type { Clock } from '../types';

export const deviceClock: Clock = {
  getTime: () => new Date(),
  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleNextMinute(): void {
      timeoutId = setTimeout(
        () => {
          scheduleNextMinute();
          listener();
        },
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }

    scheduleNextMinute();
    const appStateSubscription = AppState.addEventListener('change', listener);
    return () => {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
    };
  },
};
