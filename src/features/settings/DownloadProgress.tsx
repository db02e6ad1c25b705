import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

export function DownloadProgress({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('guideUpdate.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {t('guideUpdate.downloading')}
        </AppText>
        <AppText variant="time" color="primary">
          {t('guideUpdate.percent', { percent })}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that it replaces, so that the screen does not jump.
  container: { minHeight: 52, justifyContent: 'center', gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  track: { height: 8, borderRadius: radii.pill },
});
