import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { G } from 'react-native-svg';

import {
  createRecordingMapView,
  finishCameraMove,
  getMarkerLabels,
  launchMap,
  withinMap,
} from '../../support/mapInteractions';
import { fixtureGuide } from '../../support/fixtureGuide';

const orakIsland = fixtureGuide.places.find((place) => place.id === 'orak-island')!;
const orakIslandBounds = {
  south: orakIsland.lat - 0.05,
  north: orakIsland.lat + 0.05,
  west: orakIsland.lon - 0.05,
  east: orakIsland.lon + 0.05,
};

test('the coastline takes over the view of the street map when the connection is lost', async () => {
  const { MapView, getProps } = createRecordingMapView();
  const app = await launchMap({ services: { MapView } });
  act(() => getProps().onReady());
  act(() => getProps().onBoundsChange(orakIslandBounds));
  await app.setConditions({ isOffline: true });
  await finishCameraMove();
  expect(getMarkerLabels()).toEqual(['Orak Island']);
});

test('a short drag does not draw the coastline again', async () => {
  await launchMap({ conditions: { isOffline: true } });
  const getDrawingProps = () => withinMap().UNSAFE_getAllByType(G)[0].props;
  const propsBefore = getDrawingProps();
  await act(async () => getByGestureTestId('map-pan').handlers.onChange({ changeX: 1, changeY: 1 }));
  expect(getDrawingProps() === propsBefore).toBe(true);
});
