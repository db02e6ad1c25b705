import { expect, type Page, test } from '@playwright/test';

import { parsePageMessage } from '../../src/services/device/parsePageMessage';
import { createFixturePin, createScatteredPins } from '../support/fixturePins';
import {
  answerWithFakeMaps,
  answerWithScript,
  DARK_THEME,
  getMessages,
  MAP_CENTER,
  moveCamera,
  openMapPage,
  openReadyMap,
  PAGE_URL,
  postToPage,
} from '../support/mapPageDriver';

const hotel = createFixturePin('hotel', { category: 'hotel', label: 'Cove Hotel' });
const coincidentSpa = createFixturePin('spa', { category: 'wellness', label: 'Cove Spa' });
const beach500MetersNorth = createFixturePin('beach', { lat: 37.0345, label: 'Cove Beach' });

const getMarker = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getTaps = (page: Page) => getMessages(page, 'pinTap', 'backgroundTap');
const getOutcomes = (page: Page) => getMessages(page, 'ready', 'error');

test.describe('ready', () => {
  test('requests only the Yandex script, with the key, language and referer', async ({ page }) => {
    const requests = await openMapPage(page, answerWithFakeMaps());
    await expect.poll(() => getOutcomes(page)).toEqual([{ type: 'ready' }]);
    expect(requests).toEqual([{ url: 'https://api-maps.yandex.ru/v3/?apikey=test-key&lang=tr_TR', referer: PAGE_URL }]);
  });

  test('a pin has the colour and icon of its category', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await expect(page.locator('.pin')).toHaveCSS('background-color', 'rgb(74, 80, 181)');
    await expect(page.locator('.pin svg')).toBeVisible();
  });

  test('a pin at the camera centre is a 48 pt button in the middle of the page', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    expect(await getMarker(page, 'Cove Hotel').boundingBox()).toEqual({ x: 171, y: 398, width: 48, height: 48 });
  });

  test('a tap on a pin posts its id', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await getMarker(page, 'Cove Hotel').tap();
    expect(await getTaps(page)).toEqual([{ type: 'pinTap', placeIds: ['hotel'] }]);
  });

  test('a pin works with a keyboard', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await getMarker(page, 'Cove Hotel').press('Enter');
    expect(await getTaps(page)).toEqual([{ type: 'pinTap', placeIds: ['hotel'] }]);
  });

  test('a tap beside the pins is a background tap', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await page.touchscreen.tap(40, 200);
    expect(await getTaps(page)).toEqual([{ type: 'backgroundTap' }]);
  });

  test('close pins form a cluster that splits on zooming in', async ({ page }) => {
    await openReadyMap(page, [hotel, beach500MetersNorth]);
    await expect(page.getByRole('button')).toHaveText(['2']);
    await page.evaluate(() => window.fakeMap.setLocation({ zoom: 15 }));
    await expect(getMarker(page, 'Cove Hotel')).toBeVisible();
    await expect(getMarker(page, 'Cove Beach')).toBeVisible();
  });

  test('a tap on coincident pins posts all their ids', async ({ page }) => {
    await openReadyMap(page, [hotel, coincidentSpa], 0.5);
    await getMarker(page, 'Cove Hotel +1').tap();
    expect(await getTaps(page)).toEqual([{ type: 'pinTap', placeIds: ['hotel', 'spa'] }]);
  });

  test('the markers of 1,500 pins account for all of them', async ({ page }) => {
    await openReadyMap(page, createScatteredPins(1500));
    const countTexts = await page.getByRole('button').allTextContents();
    expect(countTexts.reduce((sum, text) => sum + Number(text || 1), 0)).toBe(1500);
  });

  test('the selected pin stands out of its cluster', async ({ page }) => {
    await openReadyMap(page, [hotel, coincidentSpa]);
    await postToPage(page, { type: 'selection', placeId: 'spa' });
    await expect(page.getByRole('button', { pressed: true })).toHaveAccessibleName('Cove Spa +1');
  });

  test('new pins replace the old ones, also when sent as on Android', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await postToPage(page, { type: 'pins', pins: [beach500MetersNorth] }, 'document');
    await expect(page.getByRole('button')).toHaveAccessibleName('Cove Beach');
  });

  test('the dark theme reaches the map and the pins', async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await postToPage(page, { type: 'theme', theme: DARK_THEME });
    expect(await page.evaluate(() => window.fakeMap.theme)).toBe('dark');
    await expect(page.locator('.pin')).toHaveCSS('background-color', 'rgb(167, 172, 250)');
  });

  test('a name with markup stays text', async ({ page }) => {
    const label = '"><img src=x>';
    await openReadyMap(page, [{ ...hotel, label }]);
    await expect(getMarker(page, label)).toBeVisible();
    await expect(page.locator('img')).toHaveCount(0);
  });

  test('a camera move posts bounds that the app accepts', async ({ page }) => {
    await openReadyMap(page, []);
    await moveCamera(page, 10);
    const message = parsePageMessage(JSON.stringify((await getMessages(page, 'bounds')).at(-1)));
    // 390 points at 10 m per point are 3.9 km, or 0.044° of longitude.
    expect(message.bounds.west).toBeCloseTo(MAP_CENTER.lon - 0.022, 3);
    expect(message.bounds.east).toBeCloseTo(MAP_CENTER.lon + 0.022, 3);
  });

  test("another script's window message is ignored", async ({ page }) => {
    await openReadyMap(page, [hotel]);
    await page.evaluate(async () => {
      const delivery = new Promise((resolve) => window.addEventListener('message', resolve));
      window.postMessage('{"type":"pins","pins":[]}', '*');
      await delivery;
    });
    await expect(getMarker(page, 'Cove Hotel')).toBeVisible();
  });
});

test.describe('refused', () => {
  const refusals = {
    'a 403 response': (route) => route.fulfill({ status: 403, body: 'Invalid API key' }),
    'an unreachable host': (route) => route.abort(),
    'a script that defines nothing': answerWithScript(''),
    'a rejected ready promise': answerWithScript('window.ymaps3 = { ready: Promise.reject(new Error("Refused")) }'),
  };
  for (const [description, answerScriptRequest] of Object.entries(refusals)) {
    test(`${description} posts an error`, async ({ page }) => {
      await openMapPage(page, answerScriptRequest);
      await expect.poll(() => getOutcomes(page)).toEqual([{ type: 'error' }]);
    });
  }

  for (const [loadedTileCount, expectedErrorCount] of [
    [0, 1],
    [1, 0],
  ]) {
    test(`${loadedTileCount} loaded tiles after 10 seconds post ${expectedErrorCount} errors`, async ({ page }) => {
      await page.clock.install();
      await openMapPage(page, answerWithFakeMaps(loadedTileCount));
      await expect.poll(() => getMessages(page, 'ready')).toHaveLength(1);
      await page.clock.runFor(10_000);
      expect(await getMessages(page, 'error')).toHaveLength(expectedErrorCount);
    });
  }
});

test.describe('silent', () => {
  const silences = {
    'an unanswered request': () => {},
    'a ready promise that never settles': answerWithScript('window.ymaps3 = { ready: new Promise(() => {}) }'),
  };
  for (const [description, answerScriptRequest] of Object.entries(silences)) {
    test(`${description} posts nothing, which leaves the timeout to the app`, async ({ page }) => {
      await page.clock.install();
      const requests = await openMapPage(page, answerScriptRequest);
      await expect.poll(() => requests).toHaveLength(1);
      await page.clock.runFor(60_000);
      expect(await getOutcomes(page)).toEqual([]);
    });
  }
});
