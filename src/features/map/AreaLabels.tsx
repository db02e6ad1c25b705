import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Coordinates } from '../../lib/geo/coordinates';
import { type Point, projectCoordinates, type Viewport } from '../../lib/geo/projection';
import { getDefaultArea } from '../../lib/guide/guideIndex';
import { layoutLabels } from '../../lib/map/layoutLabels';
import type { Marker } from '../../lib/map/markers';
import { AppText } from '../../ui/AppText';
import { CLUSTER_SIZE } from './MarkerShapes';

type Props = { markers: readonly Marker[]; viewport: Viewport; bottomInset: number };

/** The names of the towns, where the markers leave room for them. */
export function AreaLabels({ markers, viewport, bottomInset }: Props): ReactElement {
  const { origin, metersPerPoint } = viewport;
  const { localize } = useLocalization();
  const guideIndex = useGuideIndex();

  // The layout is relative to the projection's origin, so panning does not repeat it.
  const labels = useMemo(() => {
    function toPoint(position: Coordinates): Point {
      const { x, y } = projectCoordinates(position);
      return { x: x / metersPerPoint, y: y / metersPerPoint };
    }

    const areasByPriority = new Set([getDefaultArea(guideIndex), ...guideIndex.guide.areas]);
    return layoutLabels(
      [...areasByPriority].map((area) => ({ text: localize(area.name), point: toPoint(area) })),
      markers.map((marker) => toPoint(marker.anchor)),
      CLUSTER_SIZE,
    );
  }, [guideIndex, localize, markers, metersPerPoint]);

  const visibleLabels = labels
    .map((label) => ({ ...label, x: label.x - origin.x / metersPerPoint, y: label.y - origin.y / metersPerPoint }))
    .filter(
      ({ x, y, width, height }) => x >= 0 && x + width <= viewport.width && y + height <= viewport.height - bottomInset,
    );

  return (
    <View aria-hidden style={styles.layer}>
      {visibleLabels.map(({ text, x, y, width }, index) => (
        <AppText
          key={index}
          variant="label"
          color="textSecondary"
          allowFontScaling={false}
          // Twice the estimated width, so that a name with wide letters stays on one line.
          style={[styles.label, { width: 2 * width, left: x - width / 2, top: y }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', textAlign: 'center' },
});
