import AsyncStorage from '@react-native-async-storage/async-storage';
import { Dimensions } from 'react-native';

import { bundledGuide } from '../src/services/device/bundledGuide';
import { deviceClock } from '../src/services/device/deviceClock';
import { createDeviceNetworkMonitor } from '../src/services/device/deviceNetworkMonitor';
import { deviceUrlOpener } from '../src/services/device/deviceUrlOpener';
import type { Services } from '../src/services/types';
import { applyConditions } from './fakes/applyConditions';
import { browserDateTimeInput } from './fakes/browserDateTimeInput';
import { browserShareSheet } from './fakes/browserShareSheet';
import type { Conditions, ConditionsStore } from './fakes/conditions';
import { createFakeHosts } from './fakes/createFakeHosts';
import { createFakeLocationSource } from './fakes/fakeLocationSource';
import { createMemoryGuideFileStore } from './fakes/memoryGuideFileStore';

declare global {
  interface Window {
    /** Browser automation sets this before the page loads. */
    initialConditions?: Partial<Conditions>;
    /** Browser automation sets this and fires a resize, to simulate the system text size. */
    fontScale?: number;
    /** Browser automation calls this to change the conditions afterwards. */
    setConditions: (changes: Partial<Conditions>) => void;
  }
}

/** As on a phone, a multiline input grows with its text and a switch keeps its thumb's colour when on. */
const PHONE_STYLES = `
  textarea { field-sizing: content }
  div:has(+ input[role=switch]) { background-color: white !important }
`;

/** Returns fakes for the three hosts and for the modules that a browser lacks. Plans are kept in localStorage. */
export function createBrowserServices(conditions: ConditionsStore): Services {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  // The first listener runs before any component reads the same dimensions object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.fontScale ?? 1;
  });
  window.setConditions = conditions.setState;
  conditions.setState(window.initialConditions ?? {});
  return {
    bundledGuide,
    ...applyConditions(
      { storage: AsyncStorage, clock: deviceClock, network: createDeviceNetworkMonitor() },
      conditions,
    ),
    ...createFakeHosts(conditions, bundledGuide),
    urlOpener: deviceUrlOpener,
    shareSheet: browserShareSheet,
    dateTimeInput: browserDateTimeInput,
    // A browser has no system bars or dialogs to style.
    systemTheme: { setAppearance: () => {}, setNavigationBarScheme: () => {} },
    location: createFakeLocationSource(conditions),
    guideFileStore: createMemoryGuideFileStore(conditions),
  };
}
