import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Viewport } from '../../lib/geo/projection';
import { CoastlineDrawing } from '../common/CoastlineDrawing';

/** The distance in points that the map can pan between two drawings of the coastline. */
const REDRAW_STEP = 96;

const MemoizedDrawing = memo(CoastlineDrawing, isEqual);

/** Draws one step more than `viewport` and translates the result, so that most frames of a drag draw no path. */
export function CoastlineLayer({
  viewport: { origin, metersPerPoint, width, height },
}: {
  viewport: Viewport;
}): ReactElement {
  const stepMeters = REDRAW_STEP * metersPerPoint;
  const drawnOrigin = {
    x: Math.floor(origin.x / stepMeters) * stepMeters,
    y: Math.floor(origin.y / stepMeters) * stepMeters,
  };
  const drawnSize = { width: width + REDRAW_STEP, height: height + REDRAW_STEP };
  const translateX = (drawnOrigin.x - origin.x) / metersPerPoint;
  const translateY = (drawnOrigin.y - origin.y) / metersPerPoint;
  return (
    <View style={[styles.layer, drawnSize, { transform: [{ translateX }, { translateY }] }]}>
      <MemoizedDrawing viewport={{ ...drawnSize, origin: drawnOrigin, metersPerPoint }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
