import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { toViewportPoint, type Viewport } from '../../lib/geo/projection';
import type { Category } from '../../lib/guide/schema';
import type { Circle as ViewportCircle } from '../../lib/map/layoutLabels';
import { getCategoryShares, type Marker, type Pin } from '../../lib/map/markers';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { CATEGORY_ICONS } from '../common/icons';

const CLUSTER_SIZE = 36;

const RING_RADIUS = 15.25;
const RING_WIDTH = 3.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** From the centre of the selected marker down to its tip. */
const SELECTED_MARKER_OFFSET = 28;

/** Returns the circle that the marker occupies. The selected one is larger, and above its place. */
export function getMarkerCircle(
  { anchor }: Marker,
  selectedPlaceId: string | undefined,
  viewport: Viewport,
): ViewportCircle {
  const { x, y } = toViewportPoint(anchor, viewport);
  if (anchor.id !== selectedPlaceId) return { x, y, radius: CLUSTER_SIZE / 2 };
  return { x, y: y - SELECTED_MARKER_OFFSET, radius: SELECTED_MARKER_OFFSET };
}

export function PinShape({ category }: { category: Category }): ReactElement {
  const { colors, hues } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: hues[category], borderColor: colors.surface }]}>
      <Icon name={CATEGORY_ICONS[category]} size={16} color="surface" />
    </View>
  );
}

/** The number of pins, inside a ring that is divided among their categories. */
export function ClusterShape({ pins }: { pins: readonly Pin[] }): ReactElement {
  const { colors, hues } = useTheme();
  const center = CLUSTER_SIZE / 2;
  return (
    <View style={styles.cluster}>
      <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={center} cy={center} r={center} fill={colors.surface} />
        {getCategoryShares(pins).map(({ category, start, end }) => (
          <Circle
            key={category}
            cx={center}
            cy={center}
            r={RING_RADIUS}
            fill="none"
            stroke={hues[category]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[(end - start) * RING_LENGTH, RING_LENGTH]}
            transform={`rotate(${start * 360 - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      <AppText variant="label" allowFontScaling={false}>
        {pins.length}
      </AppText>
    </View>
  );
}

/** A drop that points at the selected place, with a count of the other pins in its cluster. */
export function SelectedShape({ marker: { anchor, pins } }: { marker: Marker }): ReactElement {
  const { colors, hues } = useTheme();
  return (
    <>
      <View style={[styles.pin, styles.drop, { backgroundColor: hues[anchor.category], borderColor: colors.surface }]}>
        <View style={styles.dropIcon}>
          <Icon name={CATEGORY_ICONS[anchor.category]} color="surface" />
        </View>
      </View>
      {pins.length > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.text }]}>
          <AppText variant="label" color="surface" allowFontScaling={false}>{`+${pins.length - 1}`}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: 15 },
  cluster: { width: CLUSTER_SIZE, height: CLUSTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  drop: { width: 42, height: 42, borderRadius: 21, borderBottomRightRadius: 4, transform: [{ rotate: '45deg' }] },
  dropIcon: { transform: [{ rotate: '-45deg' }] },
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
