import { postToPage } from '../support/deviceModuleMocks';

import { screen } from '@testing-library/react-native';

import { createYandexMapView } from '../../src/services/device/YandexMapView';
import { pressControl } from '../support/interactions';
import { launchMap } from '../support/mapInteractions';
import {
  getPostedMessages,
  getWebViewProps,
  receiveData,
  receiveMessage,
  renderYandexMapView,
  YANDEX_SETTINGS,
} from '../support/renderYandexMapView';

const BOUNDS = { south: 36.9, north: 37.2, west: 27.2, east: 27.6 };

describe('the WebView', () => {
  test.each([undefined, ''])('is not created when the API key is %p', async (apiKey) => {
    await launchMap({ services: { MapView: createYandexMapView({ apiKey }) } });
    expect(screen.getByText('Map needs internet')).toBeOnTheScreen();
    expect(screen.queryByTestId('webView', { includeHiddenElements: true })).toBeNull();
  });

  test('has the referer as its origin', () => {
    renderYandexMapView();
    expect(getWebViewProps().source.baseUrl).toBe('https://maps.example.org');
  });

  test('keeps no cookies and has no access to the position', () => {
    renderYandexMapView();
    expect(getWebViewProps()).toMatchObject({
      incognito: true,
      thirdPartyCookiesEnabled: false,
      geolocationEnabled: false,
    });
  });

  test.each([
    ['en', 'en_RU'],
    ['de', 'en_RU'],
    ['tr', 'tr_TR'],
    ['ru', 'ru_RU'],
    ['zh-Hans', 'en_RU'],
  ] as const)('in %s loads the script with lang=%s', (language, yandexLanguage) => {
    renderYandexMapView({ language });
    expect(getWebViewProps().source.html).toContain(
      `"https://api-maps.yandex.ru/v3/?apikey=test-key&amp;lang=${yandexLanguage}"`,
    );
  });

  test('gets an API key with markup as text', () => {
    renderYandexMapView({}, { apiKey: '"><b>$&' });
    expect(getWebViewProps().source.html).toContain('apikey=%22%3E%3Cb%3E%24%26&amp;');
  });

  test('keeps its page when the pins change', () => {
    const { updateProps } = renderYandexMapView();
    const { source } = getWebViewProps();
    updateProps({ pins: [] });
    expect(getWebViewProps().source).toBe(source);
  });

  test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    '%s is a failure',
    (eventName) => {
      const { props } = renderYandexMapView();
      getWebViewProps()[eventName]({ nativeEvent: {} });
      expect(props.onFailure).toHaveBeenCalledTimes(1);
    },
  );
});

describe('messages to the page', () => {
  test('wait until it is ready', () => {
    renderYandexMapView();
    expect(getPostedMessages()).toEqual([]);
  });

  test('carry the theme, camera, pins and selection', () => {
    const { props } = renderYandexMapView({ selectedPlaceId: 'spa' });
    receiveMessage({ type: 'ready' });
    expect(getPostedMessages()).toEqual([
      { type: 'theme', theme: props.theme },
      { type: 'camera', camera: props.camera },
      { type: 'pins', pins: props.pins },
      { type: 'selection', placeId: 'spa' },
    ]);
  });

  test('repeat only what changed', () => {
    const { updateProps } = renderYandexMapView();
    receiveMessage({ type: 'ready' });
    postToPage.mockClear();
    updateProps({ selectedPlaceId: 'hotel' });
    expect(getPostedMessages()).toEqual([{ type: 'selection', placeId: 'hotel' }]);
  });

  test("are not sent when the app shows the user's position", async () => {
    await launchMap({ services: { MapView: createYandexMapView(YANDEX_SETTINGS) } });
    receiveMessage({ type: 'ready' });
    receiveMessage({ type: 'bounds', bounds: BOUNDS });
    postToPage.mockClear();
    await pressControl('Show my location');
    await pressControl('Show list');
    expect(screen.getByLabelText('You are here')).toBeOnTheScreen();
    expect(getPostedMessages()).toEqual([]);
  });
});

describe('messages from the page', () => {
  test.each([
    ['ready', 'onReady'],
    ['error', 'onFailure'],
    ['backgroundTap', 'onBackgroundPress'],
  ] as const)('%s calls %s', (type, handlerName) => {
    const { props } = renderYandexMapView();
    receiveMessage({ type });
    expect(props[handlerName]).toHaveBeenCalledTimes(1);
  });

  test('bounds are passed on', () => {
    const { props } = renderYandexMapView();
    receiveMessage({ type: 'bounds', bounds: BOUNDS });
    expect(props.onBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  test('a tap passes on only the pins that the app sent', () => {
    const { props } = renderYandexMapView();
    receiveMessage({ type: 'pinTap', placeIds: ['spa', 'unknown', 'spa'] });
    expect(props.onMarkerPress).toHaveBeenCalledWith([props.pins[1]]);
  });

  test.each([
    ['no data', undefined],
    ['text that is not JSON', 'ready'],
    ['null', 'null'],
    ['an unknown type', '{"type":"openUrl","url":"https://example.org"}'],
    ['a tap without ids', '{"type":"pinTap"}'],
    ['a tap with a numeric id', '{"type":"pinTap","placeIds":[1]}'],
    ['a tap on an unknown place', '{"type":"pinTap","placeIds":["__proto__"]}'],
    ['empty bounds', JSON.stringify({ type: 'bounds', bounds: { ...BOUNDS, east: BOUNDS.west } })],
    ['bounds beyond the pole', JSON.stringify({ type: 'bounds', bounds: { ...BOUNDS, north: 91 } })],
    ['an oversized message', JSON.stringify({ type: 'ready', padding: 'x'.repeat(300_000) })],
  ])('%s is ignored', (_description, data) => {
    const { props } = renderYandexMapView();
    receiveData(data);
    const calledHandlers = Object.values(props).filter(
      (value) => jest.isMockFunction(value) && value.mock.calls.length > 0,
    );
    expect(calledHandlers).toEqual([]);
  });
});
