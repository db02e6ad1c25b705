import type { LocationPermission, LocationSource } from '../../src/services/locationSource';
import type { ConditionsStore } from './conditions';

/** The waterfront of Bitez. */
const FAKE_POSITION = { lat: 37.0265, lon: 27.38 };

/** Like a fresh install, it has no permission until the app requests it. */
export function createFakeLocationSource(conditions: ConditionsStore): LocationSource {
  let wasRequested = false;

  async function getPermission(): Promise<LocationPermission> {
    return wasRequested && conditions.getState().locationResponse !== 'denied' ? 'precise' : 'denied';
  }

  return {
    getPermission,
    requestPermission() {
      wasRequested = true;
      return getPermission();
    },
    isSwitchedOn: async () => conditions.getState().locationResponse !== 'switchedOff',
    getPosition: () =>
      conditions.getState().locationResponse === 'slow' ? new Promise(() => {}) : Promise.resolve(FAKE_POSITION),
    openSettings: async () => conditions.setState({ locationResponse: 'granted' }),
  };
}
