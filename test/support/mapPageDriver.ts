import { expect, type Page, type Route } from '@playwright/test';

import { projectCoordinates } from '../../src/lib/geo/projection';
import type { Pin } from '../../src/lib/map/markers';
import { createMapPage } from '../../src/services/device/createMapPage';
import type { AppMessage, PageMessage } from '../../src/services/device/mapPage/messages';
import { darkHues, lightHues } from '../../src/theme/palettes';
import { installFakeYandexMaps } from './fakeYandexScript';

export const PAGE_URL = 'https://maps.example.org/';
export const MAP_CENTER = { lat: 37.03, lon: 27.43 };
const LIGHT_THEME = { scheme: 'light', hues: lightHues, surfaceColor: '#ffffff', textColor: '#102a43' } as const;
export const DARK_THEME = { scheme: 'dark', hues: darkHues, surfaceColor: '#15263a', textColor: '#f0f4f8' } as const;

export function answerWithScript(body: string) {
  return (route: Route) => route.fulfill({ contentType: 'text/javascript', body });
}

export function answerWithFakeMaps(loadedTileCount = 6) {
  return answerWithScript(`(${installFakeYandexMaps})(${loadedTileCount})`);
}

/** Opens the built page as the WebView does. Every request is answered locally, so none leaves the browser. */
export async function openMapPage(page: Page, answerScriptRequest: (route: Route) => unknown) {
  const requests: { url: string; referer?: string }[] = [];
  await page.route('**/*', (route) => {
    const request = route.request();
    if (request.url() === PAGE_URL)
      return route.fulfill({ contentType: 'text/html', body: createMapPage('test-key', 'tr') });
    requests.push({ url: request.url(), referer: request.headers().referer });
    return answerScriptRequest(route);
  });
  await page.addInitScript(() => {
    window.pageMessages = [];
    window.ReactNativeWebView = { postMessage: (data) => window.pageMessages.push(JSON.parse(data)) };
  });
  await page.goto(PAGE_URL, { waitUntil: 'domcontentloaded' });
  return requests;
}

export async function openReadyMap(page: Page, pins: Pin[], metersPerPoint = 100) {
  await openMapPage(page, answerWithFakeMaps());
  await expect.poll(() => getMessages(page, 'ready')).toHaveLength(1);
  await postToPage(page, { type: 'theme', theme: LIGHT_THEME });
  await moveCamera(page, metersPerPoint);
  await postToPage(page, { type: 'pins', pins });
}

export function moveCamera(page: Page, metersPerPoint: number) {
  return postToPage(page, { type: 'camera', camera: { center: projectCoordinates(MAP_CENTER), metersPerPoint } });
}

/** react-native-webview dispatches on `window` on iOS and on `document` on Android. */
export function postToPage(page: Page, message: AppMessage, targetName: 'window' | 'document' = 'window') {
  return page.evaluate(
    ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(message)],
  );
}

export async function getMessages(page: Page, ...types: PageMessage['type'][]) {
  const messages = await page.evaluate(() => window.pageMessages);
  return messages.filter((message) => types.includes(message.type));
}
