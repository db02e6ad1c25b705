import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import type { Coordinates } from '../../lib/geo/coordinates';
import { projectCoordinates } from '../../lib/geo/projection';
import { type Bounds, getBoundsCamera } from '../../lib/map/bounds';
import { type Camera, fitCamera, panCamera, type ScaleRange, zoomCamera } from '../../lib/map/camera';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CHIP_ROW_HEIGHT } from './mapLayout';

const FIT_PADDING = 30;
const MIN_OVERVIEW_SPAN_METERS = 24_000;
/** The part of the window's height that stays clear of the chips when the panel is open. */
const CLEAR_HEIGHT_FRACTION = 0.34;
/** A tap on a cluster magnifies at least this much, so that repeated taps always split it. */
const MIN_CLUSTER_ZOOM_FACTOR = 2;

/** The bounds change on every frame of a drag, so they are kept outside React's state. */
export type BoundsStore = StoreApi<Bounds | undefined>;

export type MapCamera = {
  camera: Camera;
  boundsStore: BoundsStore;
  getCurrentScale: () => number;
  /** Shows all the non-empty `positions`. */
  fitPositions: (positions: readonly Coordinates[]) => void;
  /** Magnifies the cluster at the non-empty `positions`. */
  zoomInOn: (positions: readonly Coordinates[]) => void;
  centerOn: (position: Coordinates, metersPerPoint: number) => void;
  zoomBy: (factor: number) => void;
};

/** Holds the camera that the map should move to. The user's position must never be passed to it. */
export function useMapCamera(scales: ScaleRange, isStreetMapReady: boolean): MapCamera {
  const { guide } = useGuideIndex();
  const { width, height } = useWindowDimensions();
  const { top: topInset } = useSafeAreaInsets();
  const [boundsStore] = useState(() => createStore<Bounds | undefined>(() => undefined));
  const [requestedCamera, setRequestedCamera] = useState<Camera>();

  // The centre of the part of the map that lies between the chips and the controls, from the map's own centre.
  const centerOffset = useMemo(() => ({ x: 0, y: (topInset + CHIP_ROW_HEIGHT - MIN_TOUCH_SIZE) / 2 }), [topInset]);
  const clearSize = useMemo(() => ({ width, height: height * CLEAR_HEIGHT_FRACTION }), [width, height]);
  const overviewCamera = useMemo(() => {
    const minScale = MIN_OVERVIEW_SPAN_METERS / clearSize.width;
    return panCamera(fitCamera(guide.areas, clearSize, FIT_PADDING, minScale), centerOffset);
  }, [guide.areas, clearSize, centerOffset]);
  const camera = requestedCamera ?? overviewCamera;

  function moveCamera(centeredCamera: Camera): void {
    setRequestedCamera(panCamera(centeredCamera, centerOffset));
  }

  function getCurrentCamera(): Camera {
    const bounds = boundsStore.getState();
    return bounds ? getBoundsCamera(bounds, width) : camera;
  }

  function zoomInOn(positions: readonly Coordinates[]): void {
    const { center, metersPerPoint: fittingScale } = fitCamera(positions, clearSize, FIT_PADDING, scales.min);
    const maxScale = Math.max(scales.min, getCurrentCamera().metersPerPoint / MIN_CLUSTER_ZOOM_FACTOR);
    moveCamera({ center, metersPerPoint: Math.min(fittingScale, maxScale) });
  }

  // The coastline, and a later load of the street map, continue from the view that the user had reached.
  const [wasStreetMapReady, setWasStreetMapReady] = useState(isStreetMapReady);
  if (isStreetMapReady !== wasStreetMapReady) {
    setWasStreetMapReady(isStreetMapReady);
    if (!isStreetMapReady) setRequestedCamera(getCurrentCamera());
  }

  return {
    camera,
    boundsStore,
    getCurrentScale: () => getCurrentCamera().metersPerPoint,
    fitPositions: (positions) => moveCamera(fitCamera(positions, clearSize, FIT_PADDING, scales.place)),
    zoomInOn,
    centerOn: (position, metersPerPoint) => moveCamera({ center: projectCoordinates(position), metersPerPoint }),
    zoomBy: (factor) => setRequestedCamera(zoomCamera(getCurrentCamera(), factor, scales, centerOffset)),
  };
}
