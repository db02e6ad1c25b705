import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import type { DistanceOrigin } from './useDistanceOrigin';

const ZOOM_FACTOR = 2;

type Props = { origin: DistanceOrigin; bottomInset: number; hasZoomButtons: boolean; onZoom: (factor: number) => void };

/** The zoom and location buttons, in the bottom right corner of the map. */
export function MapControls({ origin, bottomInset, hasZoomButtons, onZoom }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const groupStyle = [styles.group, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <View style={[styles.row, { bottom: bottomInset + spacing.sm, right: insets.right + spacing.md }]}>
      {hasZoomButtons && (
        <View style={groupStyle}>
          <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
        </View>
      )}
      <View style={groupStyle}>
        {origin.isLocating ? (
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.indicator} />
        ) : (
          <IconButton
            icon={origin.userPosition ? 'my-location' : 'location-searching'}
            color={origin.userPosition ? 'primary' : 'text'}
            label={t('map.location.show')}
            onPress={origin.selectUserPosition}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.pill },
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
