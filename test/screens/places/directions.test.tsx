import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createGuideWithPlaces, openPlace } from '../../support/placeInteractions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CASTLE_COORDINATES = '37.03170, 27.42860';
const CASTLE_URLS = Platform.select({
  ios: ['https://maps.apple.com/?daddr=37.03170,27.42860'],
  android: [
    'geo:0,0?q=37.03170,27.42860(Bodrum%20Castle)',
    'https://www.google.com/maps/dir/?api=1&destination=37.03170%2C27.42860',
  ],
});

async function requestDirections({ name = 'Bodrum Castle', isOffline = false, hasMapsApp = true } = {}) {
  const openedUrls: string[] = [];
  async function openUrl(url: string) {
    openedUrls.push(url);
    if (!hasMapsApp) throw new Error(`No app handles ${url}`);
  }
  await launchApp({ conditions: { isOffline }, services: { urlOpener: { openUrl } } });
  await openPlace(name);
  await pressControl('Directions');
  return openedUrls;
}

test("hands the destination to the platform's maps app", async () => {
  expect(await requestDirections()).toEqual([CASTLE_URLS[0]]);
});

test('tries every URL and then offers the coordinates', async () => {
  expect(await requestDirections({ hasMapsApp: false })).toEqual(CASTLE_URLS);
  expect(screen.getByText('No maps app opened')).toBeOnTheScreen();
  expect(screen.getByText(CASTLE_COORDINATES)).toBeOnTheScreen();
});

test('"Copy coordinates" fills the clipboard and confirms', async () => {
  await requestDirections({ hasMapsApp: false });
  await pressControl(/^Copy coordinates/);
  expect(setStringAsync).toHaveBeenLastCalledWith(CASTLE_COORDINATES);
  expect(screen.getByText('Coordinates copied')).toBeOnTheScreen();
});

test('a failed copy shows the coordinates', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Clipboard unavailable'));
  await requestDirections({ hasMapsApp: false });
  await pressControl(/^Copy coordinates/);
  expect(screen.getByText(`Couldn't copy. The coordinates are ${CASTLE_COORDINATES}`)).toBeOnTheScreen();
});

test('offline, a sheet opens instead of the maps app', async () => {
  expect(await requestDirections({ isOffline: true })).toEqual([]);
  expect(screen.getByText('Directions need internet')).toBeOnTheScreen();
  expect(screen.getByText(CASTLE_COORDINATES)).toBeOnTheScreen();
});

test('offline, "Open maps app anyway" opens it', async () => {
  const openedUrls = await requestDirections({ isOffline: true });
  await pressControl('Open maps app anyway');
  expect(openedUrls).toEqual([CASTLE_URLS[0]]);
});

test('offline, "Open maps app anyway" reports when no app opens', async () => {
  await requestDirections({ isOffline: true, hasMapsApp: false });
  await pressControl('Open maps app anyway');
  expect(screen.getByText('No maps app opened')).toBeOnTheScreen();
});

test('offline, "Show to driver" opens the driver card', async () => {
  await requestDirections({ isOffline: true });
  await pressControl(/^Show to driver/);
  expect(screen.getByText('Lütfen beni buraya götürün.')).toBeVisible();
  expect(screen.getByText('Bodrum Kalesi')).toBeVisible();
});

test('a boat-only place is explained before any maps app opens', async () => {
  expect(await requestDirections({ name: 'Orak Island' })).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Reached only by boat' })).toBeOnTheScreen();
});

describe("today's walk to a place that the guide no longer lists", () => {
  function launchBeforeWalk(isOffline: boolean) {
    return launchApp({
      guide: createGuideWithPlaces(),
      plans: [createFixturePlan(['castle'], { date: '2027-07-10' })],
      conditions: { fixedTime: '2027-07-10T08:00+03:00', isOffline },
    });
  }

  test("opens walking directions to the stop's snapshot", async () => {
    const { services } = await launchBeforeWalk(false);
    await pressControl('Directions');
    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=37.03170,27.42860&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=37.03170%2C27.42860&travelmode=walking',
    });
    expect(services.urlOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test("shows the snapshot's Turkish name to the driver", async () => {
    await launchBeforeWalk(true);
    await pressControl('Directions');
    await pressControl(/^Show to driver/);
    expect(screen.getByText('Bodrum Kalesi')).toBeVisible();
  });
});
