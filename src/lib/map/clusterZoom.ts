import type { ScaleRange } from './camera';
import { clusterPins, getClusterScale, type Pin } from './markers';

/** A tile map rounds its zoom level, so a scale within this factor of the limit counts as the limit. */
const SCALE_TOLERANCE = 1.5;

/** Returns whether zooming in from `metersPerPoint` splits the cluster of `pins`. Coincident pins never split. */
export function canSplitCluster(pins: readonly Pin[], metersPerPoint: number, scales: ScaleRange): boolean {
  const canZoomIn = metersPerPoint > scales.min * SCALE_TOLERANCE;
  return canZoomIn && clusterPins(pins, getClusterScale(scales.min)).length > 1;
}
