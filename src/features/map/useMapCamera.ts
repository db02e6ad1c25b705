import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import type { Coordinates } from '../../lib/geo/coordinates';
import { projectCoordinates } from '../../lib/geo/projection';
import { type Bounds, getBoundsCamera } from '../../lib/map/bounds';
import { type Camera, fitCamera, panCamera, type ScaleRange, zoomCamera } from '../../lib/map/camera';
import { CHIP_ROW_HEIGHT } from './mapLayout';

const FIT_PADDING = 30;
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
export function useMapCamera(scales: ScaleRange): MapCamera {
  const { guide } = useGuideIndex();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [boundsStore] = useState(() => createStore<Bounds | undefined>(() => undefined));

  // The chips cover the top of the map, so its visible centre is lower than its real one.
  const centerOffset = { x: 0, y: (insets.top + CHIP_ROW_HEIGHT) / 2 };

  const clearSize = { width, height: height * CLEAR_HEIGHT_FRACTION };

  function createFittingCamera(positions: readonly Coordinates[]): Camera {
    return panCamera(fitCamera(positions, clearSize, FIT_PADDING, scales.place), centerOffset);
  }

  const [camera, setCamera] = useState(() => createFittingCamera(guide.areas));

  function getCurrentCamera(): Camera {
    const bounds = boundsStore.getState();
    return bounds ? getBoundsCamera(bounds, width) : camera;
  }

  function zoomInOn(positions: readonly Coordinates[]): void {
    const { center, metersPerPoint: fittingScale } = fitCamera(positions, clearSize, FIT_PADDING, scales.min);
    const maxScale = Math.max(scales.min, getCurrentCamera().metersPerPoint / MIN_CLUSTER_ZOOM_FACTOR);
    setCamera(panCamera({ center, metersPerPoint: Math.min(fittingScale, maxScale) }, centerOffset));
  }

  return {
    camera,
    boundsStore,
    getCurrentScale: () => getCurrentCamera().metersPerPoint,
    fitPositions: (positions) => setCamera(createFittingCamera(positions)),
    zoomInOn,
    centerOn: (position, metersPerPoint) =>
      setCamera(panCamera({ center: projectCoordinates(position), metersPerPoint }, centerOffset)),
    zoomBy: (factor) => setCamera(zoomCamera(getCurrentCamera(), factor, scales, centerOffset)),
  };
}
