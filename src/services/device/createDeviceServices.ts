import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types';
import { bundledGuide } from './bundledGuide';
import { deviceClock } from './deviceClock';
import { deviceDateTimeInput } from './deviceDateTimeInput';
import { deviceGuideFileStore } from './deviceGuideFileStore';
import { deviceLocationSource } from './deviceLocationSource';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceSystemTheme } from './deviceSystemTheme';
import { deviceUrlOpener } from './deviceUrlOpener';
import { createHttpGuideClient } from './httpGuideClient';
import { createOpenMeteoSource } from './openMeteoSource';
import { createYandexMapView } from './YandexMapView';

/** Returns the real services. Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function createDeviceServices(): Services {
  const guideBaseUrl = normalizeBaseUrl(process.env.EXPO_PUBLIC_GUIDE_URL);
  return {
    bundledGuide,
    guideBaseUrl,
    shareBaseUrl: normalizeBaseUrl(process.env.EXPO_PUBLIC_SHARE_URL),
    storage: AsyncStorage,
    clock: deviceClock,
    network: createDeviceNetworkMonitor(),
    urlOpener: deviceUrlOpener,
    shareSheet: deviceShareSheet,
    dateTimeInput: deviceDateTimeInput,
    systemTheme: deviceSystemTheme,
    location: deviceLocationSource,
    MapView: createYandexMapView({
      apiKey: process.env.EXPO_PUBLIC_YANDEX_MAPS_KEY,
      refererUrl: process.env.EXPO_PUBLIC_YANDEX_MAPS_REFERER,
    }),
    weather: createOpenMeteoSource(),
    guideClient: guideBaseUrl === undefined ? undefined : createHttpGuideClient(guideBaseUrl),
    guideFileStore: deviceGuideFileStore,
  };
}

/** Removes trailing slashes. An empty setting counts as unset. */
function normalizeBaseUrl(setting: string | undefined): string | undefined {
  return setting?.trim().replace(/\/+$/, '') || undefined;
}
