import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { fitViewport, toViewportPoint } from '../../lib/geo/projection';
import type { Itinerary } from '../../lib/guide/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { CoastlineDrawing } from '../common/CoastlineDrawing';

/** Opposite corners of the peninsula, which every locator shows so that routes can be compared. */
const PENINSULA_CORNERS = [
  { lat: 36.96, lon: 27.23 },
  { lat: 37.15, lon: 27.48 },
];

/** A miniature of the peninsula with the itinerary's stops, for the corner of its cover. */
export function RouteLocator({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const { colors } = useTheme();
  const { placesById } = useGuideIndex();
  const places = itinerary.stops.flatMap((stop) => placesById.get(stop.placeId) ?? []);
  const viewport = fitViewport([...PENINSULA_CORNERS, ...places], { width: 80, height: 68 }, 5);
  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.surface }]}>
      <CoastlineDrawing viewport={viewport} shallowsWidth={0}>
        {places.map((place, index) => {
          const { x, y } = toViewportPoint(place, viewport);
          return <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.primary} stroke={colors.surface} />;
        })}
      </CoastlineDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.sm,
  },
});
