import type { BundledGuide } from '../../src/lib/guide/bundledGuide';
import type { Services } from '../../src/services/types';
import type { ConditionsStore } from './conditions';
import { createFakeGuideClient } from './fakeGuideClient';
import { createFakeMapView } from './FakeMapView';
import { createFakeWeatherSource } from './fakeWeatherSource';

type HostServices = Pick<Services, 'MapView' | 'weather' | 'guideClient' | 'guideBaseUrl'>;

/** Returns fakes for Yandex Maps, Open-Meteo and the media storage. None of them uses the network. */
export function createFakeHosts(conditions: ConditionsStore, bundledGuide: BundledGuide): HostServices {
  return {
    MapView: createFakeMapView(conditions),
    weather: createFakeWeatherSource(conditions),
    guideClient: createFakeGuideClient(conditions, bundledGuide),
    guideBaseUrl: undefined,
  };
}
