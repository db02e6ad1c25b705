import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFixturePlace, fixtureGuide } from '../../support/fixtureGuide';
import { createScatteredPins } from '../../support/fixturePins';
import { pressControl, selectTab } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import {
  finishCameraMove,
  getListedDistances,
  getMarkerLabels,
  launchMap,
  pressMarker,
  withinMap,
} from '../../support/mapInteractions';

const queryCard = (name: string) => screen.queryByRole('heading', { name });

const guideWithCoincidentPlaces = {
  ...fixtureGuide,
  places: [
    createFixturePlace({ id: 'hotel', category: 'hotel', name: { en: 'Cove Hotel' } }),
    createFixturePlace({ id: 'spa', category: 'wellness', name: { en: 'Cove Spa' } }),
  ],
};

async function showOrakIslandOnMap() {
  await pressControl('Bays');
  await pressControl(/^Orak Island/);
  await pressControl('Show on map');
  await finishCameraMove();
}

function dragMap(changeX: number) {
  return act(async () => getByGestureTestId('map-pan').handlers.onChange({ changeX, changeY: 0 }));
}

describe.each([
  ['online', { isOffline: false }],
  ['offline', { isOffline: true }],
])('%s', (_name, conditions) => {
  test('a pin opens the card of its place', async () => {
    await launchMap({ conditions });
    await pressMarker('Bitez Beach');
    expect(queryCard('Bitez Beach')).toBeOnTheScreen();
  });

  test('coincident pins open a list of their places', async () => {
    await launchMap({ conditions, guide: guideWithCoincidentPlaces });
    await pressMarker('Cove Hotel +1');
    expect(screen.getByText('2 places here')).toBeOnTheScreen();
    await pressControl(/^Cove Spa/);
    expect(screen.getByText('Description of spa.')).toBeOnTheScreen();
  });

  test('"Show on map" selects the place and brings it into view', async () => {
    await launchApp({ conditions });
    await showOrakIslandOnMap();
    expect(queryCard('Orak Island')).toBeOnTheScreen();
    expect(withinMap().getByRole('button', { name: 'Orak Island' })).toBeSelected();
  });

  test('"Show on map" works a second time for the same place', async () => {
    await launchApp({ conditions });
    await showOrakIslandOnMap();
    await dragMap(600);
    expect(getMarkerLabels()).not.toContain('Orak Island');
    await pressControl('Details');
    await pressControl('Show on map');
    await finishCameraMove();
    expect(withinMap().getByRole('button', { name: 'Orak Island' })).toBeSelected();
  });

  test('repeated taps on a cluster of 1,500 places reach a place or a list', async () => {
    const places = createScatteredPins(1500).map(({ label, ...pin }) =>
      createFixturePlace({ ...pin, name: { en: label } }),
    );
    await launchMap({ conditions, guide: { ...fixtureGuide, places } });
    for (let tapIndex = 0; tapIndex < 6 && !screen.queryByLabelText('Close'); tapIndex += 1) {
      await pressMarker(getMarkerLabels()[0]);
    }
    expect(queryCard(/^place-\d+$|places here$/)).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('opens Place Detail', async () => {
    await launchMap();
    await pressMarker('Bitez Beach');
    await pressControl('Details');
    expect(screen.getByText('Description of bitez-beach.')).toBeOnTheScreen();
  });

  test('closes on a tap on the map', async () => {
    await launchMap();
    await pressMarker('Bitez Beach');
    fireEvent.press(screen.getByTestId('map-background', { includeHiddenElements: true }));
    expect(queryCard('Bitez Beach')).toBeNull();
  });

  test("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchMap();
    await pressMarker('Bitez Beach');
    const [, handleBackPress] = addListener.mock.calls.at(-1)!;
    await act(async () => handleBackPress());
    expect(queryCard('Bitez Beach')).toBeNull();
  });

  test('stays closed after a visit to another tab', async () => {
    await launchApp();
    await showOrakIslandOnMap();
    await pressControl('Close');
    await selectTab('Plans');
    await selectTab('Map');
    expect(queryCard('Orak Island')).toBeNull();
  });

  test('stays open when the connection is lost', async () => {
    const app = await launchMap();
    await pressMarker('Bitez Beach');
    await app.setConditions({ isOffline: true });
    expect(queryCard('Bitez Beach')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('a chip filters the pins and the list', async () => {
    await launchMap({ conditions: { isOffline: true } });
    await pressControl('Beaches');
    expect(getMarkerLabels()).toEqual(['Bitez Beach']);
    expect(getListedDistances()).toEqual(['Bitez · 4.9 km']);
  });

  test('a chip moves the map when none of its places is in view', async () => {
    await launchMap();
    await pressControl('Bays');
    await finishCameraMove();
    expect(getMarkerLabels()).toEqual(['Orak Island']);
  });

  test('a category without places offers to show all places', async () => {
    await launchMap();
    await pressControl('Nightlife');
    await pressControl('Show all places');
    expect(screen.getByText('6 places')).toBeOnTheScreen();
  });

  test('a category list opens the map with its category', async () => {
    await launchApp();
    await pressControl('Marinas');
    await pressControl('Show on map');
    await finishCameraMove();
    expect(getMarkerLabels()).toEqual(['Bodrum Marina']);
  });

  test('"Show on map" clears a filter that would hide the place', async () => {
    await launchMap();
    await pressControl('Beaches');
    await selectTab('Explore');
    await showOrakIslandOnMap();
    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
  });
});

describe('zooming', () => {
  test('a tap on a cluster splits it', async () => {
    await launchMap();
    await pressMarker(/ \+\d$/);
    expect(getMarkerLabels()).toEqual(expect.arrayContaining(['Bodrum Castle', 'Mausoleum', 'Ancient Theatre']));
  });

  test('a pinch on the coastline merges close pins', async () => {
    await launchMap({ conditions: { isOffline: true } });
    await act(async () =>
      getByGestureTestId('map-pinch').handlers.onChange({ scaleChange: 0.1, focalX: 375, focalY: 667 }),
    );
    expect(getMarkerLabels()).toEqual([expect.stringMatching(/ \+4$/), 'Orak Island']);
  });

  test('a low map has no zoom buttons', async () => {
    await launchMap();
    fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout: { width: 320, height: 300 } } });
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });

  test('the zoom out button brings a distant place into view', async () => {
    await launchMap({ conditions: { isOffline: true } });
    expect(getMarkerLabels()).not.toContain('Orak Island');
    for (let pressIndex = 0; pressIndex < 2; pressIndex += 1) {
      await pressControl('Zoom out');
      await finishCameraMove();
    }
    expect(getMarkerLabels()).toContain('Orak Island');
  });
});

test('the list is an alternative to the street map', async () => {
  await launchMap();
  await pressControl('Show list');
  await pressControl(/^Orak Island/);
  expect(screen.getByText('Description of orak-island.')).toBeOnTheScreen();
});
