import { postToPage } from './deviceModuleMocks';

import { act, render, screen } from '@testing-library/react-native';

import { createYandexMapView } from '../../src/services/device/YandexMapView';
import type { MapViewProps } from '../../src/services/mapView';
import { lightHues } from '../../src/theme/palettes';
import { createFixturePin } from './fixturePins';

export const YANDEX_SETTINGS = { apiKey: 'test-key', refererUrl: 'https://maps.example.org' };

export function renderYandexMapView(
  overrides: Partial<MapViewProps> = {},
  settings: Partial<typeof YANDEX_SETTINGS> = YANDEX_SETTINGS,
) {
  postToPage.mockClear();
  const MapView = createYandexMapView(settings);
  const props: MapViewProps = {
    pins: [createFixturePin('hotel'), createFixturePin('spa')],
    selectedPlaceId: undefined,
    camera: { center: { x: 38_000, y: 35_000 }, metersPerPoint: 100 },
    theme: { scheme: 'light', hues: lightHues, surfaceColor: '#ffffff', textColor: '#000000' },
    language: 'en',
    onReady: jest.fn(),
    onFailure: jest.fn(),
    onBoundsChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    onLinkPress: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  return {
    props,
    updateProps: (changes: Partial<MapViewProps>) => screen.rerender(<MapView {...props} {...changes} />),
  };
}

export function getWebViewProps() {
  return screen.getByTestId('webView', { includeHiddenElements: true }).props;
}

export function receiveData(data: unknown) {
  act(() => getWebViewProps().onMessage({ nativeEvent: { data } }));
}

export function receiveMessage(message: object) {
  receiveData(JSON.stringify(message));
}

export function getPostedMessages() {
  return postToPage.mock.calls.map(([data]) => JSON.parse(data));
}
