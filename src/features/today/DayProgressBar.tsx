import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { getVisitFractions, type PlanDay } from '../../lib/today/planDay';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';

/** One segment per stop, which fills during its visit. */
export function DayProgressBar({ day }: { day: PlanDay }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const fractions = getVisitFractions(day);
  const fillColor = day.phase.kind === 'finished' ? colors.verified : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('today.progress')}
      aria-valuemin={0}
      aria-valuemax={fractions.length}
      aria-valuenow={fractions.filter((fraction) => fraction === 1).length}
      style={styles.bar}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.border }]}>
          <View style={{ width: `${fraction * 100}%`, backgroundColor: fillColor }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, flexDirection: 'row', height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
