import { act, fireEvent, screen } from '@testing-library/react-native';

import guide from '../../assets/guide/guide.json';
import { OFFSHORE_POSITION } from '../../src/lib/weather/weatherSource';
import { postToPage, USER_POSITION } from '../support/deviceModuleMocks';
import { enterText, pressControl, selectTab } from '../support/interactions';
import { loadProductionEntry, mountRootComponent, openItineraryDraft } from '../support/productionEntry';

const PLAN_TITLE = 'PrivateTitle';
const WEATHER_REFRESH_MILLISECONDS = 31 * 60_000;

const RootComponent = loadProductionEntry({
  EXPO_PUBLIC_YANDEX_MAPS_KEY: 'test-key',
  EXPO_PUBLIC_YANDEX_MAPS_REFERER: 'https://referer.example.org',
  EXPO_PUBLIC_GUIDE_URL: 'https://media.example.org/guide/',
  EXPO_PUBLIC_SHARE_URL: 'https://share.example.org',
});

const recordingFetch = jest.fn(async (_url: string, _options?: RequestInit) => new Response('', { status: 503 }));

/** Everything that left the app while a user saved a plan, was located on the map and returned to Home. */
let requests: { url: URL; options?: RequestInit }[];
let webViewProps;
let pageMessages: string[];
let wasMapPageCreatedAtLaunch: boolean;

/** The WebView is hidden from screen readers until its page is ready. */
function queryWebView() {
  return screen.queryByTestId('webView', { includeHiddenElements: true });
}

function postFromPage(message: object) {
  const event = { nativeEvent: { data: JSON.stringify(message) } };
  return act(async () => fireEvent(queryWebView(), 'message', event));
}

beforeAll(async () => {
  jest.useFakeTimers();
  globalThis.fetch = recordingFetch;

  await mountRootComponent(RootComponent);
  wasMapPageCreatedAtLaunch = queryWebView() !== null;
  await openItineraryDraft();
  await enterText('Plan title', PLAN_TITLE);
  await pressControl('Save');

  screen.unmount();
  await mountRootComponent(RootComponent);
  await selectTab('Plans');
  await screen.findByText(PLAN_TITLE);

  await selectTab('Map');
  await postFromPage({ type: 'ready' });
  await postFromPage({ type: 'bounds', bounds: { south: 36.9, north: 37.2, west: 27.2, east: 27.6 } });
  await pressControl('Show my location');
  await screen.findByLabelText('You are here');
  webViewProps = queryWebView().props;

  await selectTab('Settings');
  await pressControl(/Check for updates/);
  jest.setSystemTime(Date.now() + WEATHER_REFRESH_MILLISECONDS);
  await selectTab('Explore');
  screen.unmount();

  requests = recordingFetch.mock.calls.map(([url, options]) => ({ url: new URL(url), options }));
  pageMessages = postToPage.mock.calls.map(([message]) => message);
});

test('fetch contacts only Open-Meteo and the media storage', () => {
  const endpoints = new Set(requests.map(({ url }) => url.origin + url.pathname));

  expect([...endpoints].sort()).toEqual([
    'https://api.open-meteo.com/v1/forecast',
    'https://marine-api.open-meteo.com/v1/marine',
    'https://media.example.org/guide/manifest.json',
  ]);
});

test('the map page loads only the Yandex Maps script', () => {
  const urls = webViewProps.source.html.match(/https?:\/\/[^"'`\s)]+/g);

  // The SVG namespace is an identifier and is never requested.
  expect(urls.filter((url) => url !== 'http://www.w3.org/2000/svg')).toEqual([
    'https://api-maps.yandex.ru/v3/?apikey=test-key&amp;lang=en_RU',
  ]);
});

test('Yandex is not contacted before Map is opened', () => {
  expect(wasMapPageCreatedAtLaunch).toBe(false);
});

test('every request is a GET without a body or cookies', () => {
  for (const { options } of requests) {
    expect(options).toMatchObject({ credentials: 'omit' });
    expect(options).not.toHaveProperty('method');
    expect(options).not.toHaveProperty('body');
  }
});

test('the weather is requested only for an area centre or the fixed offshore point', () => {
  const allowedPositions = [...guide.areas, OFFSHORE_POSITION].map(({ lat, lon }) => `${lat},${lon}`);
  const requestedPositions = requests
    .filter(({ url }) => url.hostname.endsWith('open-meteo.com'))
    .map(({ url }) => `${url.searchParams.get('latitude')},${url.searchParams.get('longitude')}`);

  expect(allowedPositions).toEqual(expect.arrayContaining(requestedPositions));
});

test("the map page gets pins, and has no access to the device's location", () => {
  expect(pageMessages.map((message) => JSON.parse(message).type)).toContain('pins');
  expect(webViewProps.geolocationEnabled).toBe(false);
});

test.each([
  ["the user's latitude", USER_POSITION.latitude.toFixed(6).slice(0, -1)],
  ["the user's longitude", USER_POSITION.longitude.toFixed(6).slice(0, -1)],
  ["the plan's title", PLAN_TITLE],
])('no request and no message to the map page holds %s', (_description, privateText) => {
  expect(JSON.stringify([requests, webViewProps.source, pageMessages])).not.toContain(privateText);
});
