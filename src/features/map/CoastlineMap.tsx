import { type ReactElement, useEffect, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Point, Size } from '../../lib/geo/projection';
import { getViewportBounds } from '../../lib/map/bounds';
import { getCameraViewport, type ScaleRange } from '../../lib/map/camera';
import { anchorSelectedPin, clusterPins, getClusterScale } from '../../lib/map/markers';
import type { PinMapProps } from '../../services/mapView';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { AreaLabels } from './AreaLabels';
import { CoastlineLayer } from './CoastlineLayer';
import { MarkerButton } from './MarkerButton';
import { getMarkerCircle } from './MarkerShapes';
import { useGestureCamera } from './useGestureCamera';
import { useMapSize } from './useMapSize';

const CREDIT_HEIGHT = 20;

type Props = PinMapProps & {
  scales: ScaleRange;
  /** The height at the bottom that another view covers. The credit stays above it. */
  bottomInset?: number;
};

/** The bundled coastline with clustered pins. It pans and zooms without a connection. */
export function CoastlineMap({
  pins,
  selectedPlaceId,
  camera: requestedCamera,
  scales,
  bottomInset = 0,
  onBoundsChange,
  onMarkerPress,
  onBackgroundPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const [size, handleLayout] = useMapSize();
  const { camera, gesture } = useGestureCamera(requestedCamera, scales, size);
  const viewport = useMemo(() => getCameraViewport(camera, size), [camera, size]);
  const clusterScale = getClusterScale(camera.metersPerPoint);
  const clusters = useMemo(() => clusterPins(pins, clusterScale), [pins, clusterScale]);
  const markers = useMemo(() => anchorSelectedPin(clusters, selectedPlaceId), [clusters, selectedPlaceId]);

  useEffect(() => onBoundsChange(getViewportBounds(viewport)), [viewport, onBoundsChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="coastline-map" onLayout={handleLayout} style={[styles.frame, { backgroundColor: colors.sea }]}>
        <Pressable
          testID="map-background"
          aria-hidden
          tabIndex={-1}
          onPress={onBackgroundPress}
          style={StyleSheet.absoluteFill}
        >
          <CoastlineLayer viewport={viewport} />
        </Pressable>
        <AreaLabels
          markers={markers}
          selectedPlaceId={selectedPlaceId}
          viewport={viewport}
          bottomInset={bottomInset + CREDIT_HEIGHT}
        />
        {markers.map((marker) => {
          const point = getMarkerCircle(marker, selectedPlaceId, viewport);
          if (!isNearViewport(point, size)) return null;
          const isSelected = marker.anchor.id === selectedPlaceId;
          return (
            <View
              key={marker.anchor.id}
              style={[
                styles.marker,
                { zIndex: isSelected ? 1 : 0, transform: [{ translateX: point.x }, { translateY: point.y }] },
              ]}
            >
              <MarkerButton marker={marker} isSelected={isSelected} onPress={onMarkerPress} />
            </View>
          );
        })}
        <AppText
          variant="label"
          color="textSecondary"
          allowFontScaling={false}
          style={[
            styles.credit,
            { bottom: bottomInset + spacing.xs, backgroundColor: applyOpacity(colors.surface, 0.8) },
          ]}
        >
          {t('common.mapCredit')}
        </AppText>
      </View>
    </GestureDetector>
  );
}

function isNearViewport({ x, y }: Point, { width, height }: Size): boolean {
  const margin = MIN_TOUCH_SIZE / 2;
  return x > -margin && x < width + margin && y > -margin && y < height + margin;
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  marker: { position: 'absolute', left: -MIN_TOUCH_SIZE / 2, top: -MIN_TOUCH_SIZE / 2 },
  credit: {
    position: 'absolute',
    left: spacing.sm,
    zIndex: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontFamily: fontFamilies.regular,
    pointerEvents: 'none',
  },
});
