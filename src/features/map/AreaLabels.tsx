import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { type Point, toViewportPoint, type Viewport } from '../../lib/geo/projection';
import type { Area, Guide } from '../../lib/guide/schema';
import { type LabelLayout, layoutLabels } from '../../lib/map/layoutLabels';
import type { Marker } from '../../lib/map/markers';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { CHIP_ROW_HEIGHT } from './mapLayout';
import { getMarkerCircle } from './MarkerShapes';

const DOT_SIZE = 5;
/** Extra width on the free sides of a label, so that a name with wide letters stays on one line. */
const SPARE_WIDTH = 40;
const SPARE_LEFT_WIDTHS = { left: 0, center: SPARE_WIDTH / 2, right: SPARE_WIDTH };

type Props = {
  markers: readonly Marker[];
  selectedPlaceId: string | undefined;
  viewport: Viewport;
  /** The height at the bottom that the labels stay out of. */
  bottomInset: number;
};

/** The names of the towns, where the markers leave room for them. */
export function AreaLabels({ markers, selectedPlaceId, viewport, bottomInset }: Props): ReactElement {
  const { origin, metersPerPoint, width, height } = viewport;
  const { localize } = useLocalization();
  const { guide } = useGuideIndex();
  const topInset = useSafeAreaInsets().top + CHIP_ROW_HEIGHT;
  const areas = useMemo(() => sortAreasByPlaceCount(guide), [guide]);

  // The layout is relative to the projection's origin, so panning does not repeat it.
  const labels = useMemo(() => {
    const layoutViewport = { origin: { x: 0, y: 0 }, metersPerPoint, width, height };
    return layoutLabels(
      areas.map((area) => ({ text: localize(area.name), point: toViewportPoint(area, layoutViewport) })),
      markers.map((marker) => getMarkerCircle(marker, selectedPlaceId, layoutViewport)),
    );
  }, [areas, localize, markers, selectedPlaceId, metersPerPoint, width, height]);

  const offset = { x: -origin.x / metersPerPoint, y: -origin.y / metersPerPoint };

  function isFullyVisible(label: LabelLayout): boolean {
    const left = label.x + offset.x;
    const top = label.y + offset.y;
    return left >= 0 && left + label.width <= width && top >= topInset && top + label.height <= height - bottomInset;
  }

  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label, index) => isFullyVisible(label) && <AreaLabel key={index} label={label} offset={offset} />)}
    </View>
  );
}

function AreaLabel({ label, offset }: { label: LabelLayout; offset: Point }): ReactElement {
  const { colors } = useTheme();
  const { text, textAlign, x, y, width, dot } = label;

  // A transform moves a view without a layout pass.
  function translateTo(point: Point): Pick<ViewStyle, 'transform'> {
    return { transform: [{ translateX: point.x + offset.x }, { translateY: point.y + offset.y }] };
  }

  return (
    <>
      {dot && <View style={[styles.dot, { backgroundColor: colors.textSecondary }, translateTo(dot)]} />}
      <AppText
        variant="label"
        color="textSecondary"
        allowFontScaling={false}
        style={[
          styles.label,
          { textAlign, width: width + SPARE_WIDTH },
          translateTo({ x: x - SPARE_LEFT_WIDTHS[textAlign], y }),
        ]}
      >
        {text}
      </AppText>
    </>
  );
}

function sortAreasByPlaceCount({ areas, places }: Guide): Area[] {
  return areas
    .map((area) => ({ area, placeCount: places.filter((place) => place.areaId === area.id).length }))
    .sort((first, second) => second.placeCount - first.placeCount)
    .map(({ area }) => area);
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute' },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, margin: -DOT_SIZE / 2, borderRadius: DOT_SIZE / 2 },
});
