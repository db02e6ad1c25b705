import { act, screen } from '@testing-library/react-native';

import type { LocationSource } from '../../../src/services/locationSource';
import { advanceTime, pressControl, selectTab } from '../../support/interactions';
import { createRecordingMapView, getListedDistances, launchMap } from '../../support/mapInteractions';

const NEAR_BITEZ_BEACH = { lat: 37.0271, lon: 27.3756 };
const OFFLINE = { isOffline: true };
const NEAREST_TO_BODRUM = 'Bodrum · 450 m';

const queryDot = () => screen.queryByLabelText('You are here');

function createLocationSource(overrides: Partial<LocationSource> = {}): LocationSource {
  return {
    getPermission: async () => 'precise',
    requestPermission: jest.fn(async () => 'precise'),
    isSwitchedOn: async () => true,
    getPosition: jest.fn(async () => NEAR_BITEZ_BEACH),
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

test('opening the map does not ask for the permission', async () => {
  const location = createLocationSource({ getPermission: async () => 'denied' });
  await launchMap({ services: { location } });
  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(queryDot()).toBeNull();
});

test('a permission from an earlier launch shows the dot without a tap', async () => {
  await launchMap({ services: { location: createLocationSource() } });
  expect(queryDot()).toBeOnTheScreen();
});

test('a granted permission shows the dot and sorts from the position', async () => {
  await launchMap({ conditions: OFFLINE });
  await pressControl('Show my location');
  expect(queryDot()).toBeOnTheScreen();
  expect(getListedDistances()[0]).toBe('Bitez · 420 m');
});

test.each([
  ['denied', "Meltem isn't allowed to use your location"],
  ['switchedOff', 'Location is switched off on this phone'],
  ['slow', "Couldn't find your location. Try again outdoors."],
] as const)('%s location shows no dot and sorts from the area centre', async (locationResponse, message) => {
  await launchMap({ conditions: { ...OFFLINE, locationResponse } });
  await pressControl('Show my location');
  if (locationResponse === 'slow') await advanceTime(10_000);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryDot()).toBeNull();
  expect(getListedDistances()[0]).toBe(NEAREST_TO_BODRUM);
});

test('a denied permission offers the system settings', async () => {
  const location = createLocationSource({ requestPermission: async () => 'denied' });
  await launchMap({ services: { location } });
  await pressControl('Show my location');
  await pressControl('Allow');
  expect(location.openSettings).toHaveBeenCalledTimes(1);
});

test('a source that rejects is reported as unavailable', async () => {
  const location = createLocationSource({ getPosition: () => Promise.reject(new Error('No provider')) });
  await launchMap({ services: { location } });
  await pressControl('Show my location');
  expect(screen.getByText(/^Couldn't find your location/)).toBeOnTheScreen();
});

test('a position far from Bodrum sorts from the area centre', async () => {
  const location = createLocationSource({ getPosition: async () => ({ lat: 52.52, lon: 13.4 }) });
  await launchMap({ conditions: OFFLINE, services: { location } });
  await pressControl('Show my location');
  expect(screen.getByText(/^You're not near Bodrum/)).toBeOnTheScreen();
  expect(getListedDistances()[0]).toBe(NEAREST_TO_BODRUM);
});

test('an approximate position gives distances in whole kilometres', async () => {
  const location = createLocationSource({ getPermission: async () => 'approximate' });
  await launchMap({ conditions: OFFLINE, services: { location } });
  expect(getListedDistances().slice(0, 2)).toEqual(['Bitez · approx. 1 km', 'Bodrum · approx. 4 km']);
});

test('a position out of view is shown at the edge', async () => {
  const location = createLocationSource({ getPosition: async () => ({ lat: 37.25, lon: 27.66 }) });
  await launchMap({ services: { location } });
  expect(screen.getByLabelText('You are outside this part of the map')).toBeOnTheScreen();
});

test('a chosen area replaces the position as the origin', async () => {
  await launchMap({ conditions: OFFLINE, services: { location: createLocationSource() } });
  await pressControl('Nearest first, from My location');
  await pressControl('Bitez', 'radio');
  expect(getListedDistances()[0]).toBe('Bitez · 860 m');
});

test('the dot disappears when the permission is withdrawn', async () => {
  const app = await launchMap();
  await pressControl('Show my location');
  await app.setConditions({ locationResponse: 'denied' });
  await advanceTime(30_000);
  expect(queryDot()).toBeNull();
});

test('the position is not read while another tab is open', async () => {
  const location = createLocationSource();
  await launchMap({ services: { location } });
  await selectTab('Plans');
  await advanceTime(90_000);
  expect(location.getPosition).toHaveBeenCalledTimes(1);
});

test("finding the position changes none of the street map's data", async () => {
  const { MapView, getProps } = createRecordingMapView();
  await launchMap({ services: { MapView } });
  act(() => getProps().onReady());
  const dataBefore = JSON.stringify(getProps());
  await pressControl('Show my location');
  expect(queryDot()).toBeOnTheScreen();
  expect(JSON.stringify(getProps())).toBe(dataBefore);
});
