import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { toBoundsPoint } from '../../lib/map/bounds';
import { clampValue } from '../../lib/map/camera';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import type { UserPosition } from './locateUser';
import type { BoundsStore } from './useMapCamera';
import { useMapSize } from './useMapSize';

const HALO_SIZE = 40;

type Props = {
  position: UserPosition;
  boundsStore: BoundsStore;
  /** The heights at the top and bottom of the map that the dot stays out of. */
  topInset: number;
  bottomInset: number;
};

/**
 * Drawn over the map by the app, so the map's provider never learns the position. For the same reason the map does
 * not move to it: out of view, an arrow at the edge points the way.
 */
export function UserPositionDot({ position, boundsStore, topInset, bottomInset }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const bounds = useStore(boundsStore);
  const [size, handleLayout] = useMapSize();
  const point = bounds && toBoundsPoint(position, bounds, size);

  function renderIndicator({ x, y }: { x: number; y: number }): ReactElement {
    const margin = HALO_SIZE / 2;
    const translateX = clampValue(x, margin, size.width - margin);
    const translateY = clampValue(y, topInset + margin, size.height - bottomInset - margin);
    const isInView = translateX === x && translateY === y;
    const rotate = `${Math.atan2(x - translateX, translateY - y)}rad`;
    return (
      <View
        accessible
        role="img"
        aria-label={t(isInView ? 'map.location.dot' : 'map.location.outOfView')}
        style={[
          styles.halo,
          { backgroundColor: applyOpacity(colors.primary, 0.22), transform: [{ translateX }, { translateY }] },
        ]}
      >
        {isInView ? (
          <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onScrim }]} />
        ) : (
          <View style={[styles.arrow, { backgroundColor: colors.surface, transform: [{ rotate }] }]}>
            <Icon name="navigation" size={18} color="primary" />
          </View>
        )}
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.layer}>
      {point && renderIndicator(point)}
    </View>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  halo: { ...circle, width: HALO_SIZE, height: HALO_SIZE, marginLeft: -HALO_SIZE / 2, marginTop: -HALO_SIZE / 2 },
  dot: { ...circle, width: 18, height: 18, borderWidth: 3 },
  arrow: { ...circle, width: 28, height: 28 },
});
