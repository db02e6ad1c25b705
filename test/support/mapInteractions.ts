import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { MapViewProps } from '../../src/services/mapView';
import { advanceTime, selectTab } from './interactions';
import { launchApp, type LaunchOptions } from './launchApp';

const CAMERA_MOVE_MILLISECONDS = 400;

export async function launchMap(options: LaunchOptions = {}) {
  const app = await launchApp(options);
  await selectTab('Map');
  return app;
}

export function finishCameraMove() {
  return advanceTime(CAMERA_MOVE_MILLISECONDS);
}

export function withinMap() {
  return within(screen.getByTestId('coastline-map'));
}

export function getMarkerLabels(): string[] {
  return withinMap()
    .queryAllByRole('button')
    .map((marker) => marker.props.accessibilityLabel);
}

export async function pressMarker(name: string | RegExp) {
  await act(async () => fireEvent.press(withinMap().getByRole('button', { name })));
  await finishCameraMove();
}

/** Returns the "area · distance" line of each row in the list, in order, with plain spaces. */
export function getListedDistances(): string[] {
  return within(screen.getByTestId('map-place-list'))
    .getAllByText(/ · .*\d k?m$/)
    .map((line) => line.props.children.replaceAll('\u00a0', ' '));
}

/** Returns a MapView that draws nothing and never answers, and the props of its renders. */
export function createRecordingMapView() {
  const renders: MapViewProps[] = [];
  function MapView(props: MapViewProps) {
    renders.push(props);
    return null;
  }
  return { MapView, renders, getProps: () => renders.at(-1)! };
}
