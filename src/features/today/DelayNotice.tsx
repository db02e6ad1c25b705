import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { sumDelayMinutes } from '../../lib/today/delays';
import { type DelayWarning, findRemainingWarnings } from '../../lib/today/delayWarnings';
import type { PlanDay } from '../../lib/today/planDay';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { IconLabel } from '../../ui/IconLabel';
import { describeCheck } from '../common/describeCheck';
import { useStopName } from '../common/useStopName';

/** The total delay, the warnings that it causes, and Undo for the latest delay. Nothing while the day is on time. */
export function DelayNotice({ day }: { day: PlanDay }): ReactElement | null {
  const { colors } = useTheme();
  const { t, formatDuration } = useLocalization();
  const guideIndex = useGuideIndex();
  const setDelays = useAppStore('delays', (state) => state.setDelays);
  const { savedPlan, delays } = day;
  if (delays.length === 0) return null;

  const warnings = findRemainingWarnings(day, guideIndex);
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.warningContainer }]}>
      <View style={styles.header}>
        <View style={styles.total}>
          <IconLabel
            icon="more-time"
            variant="bodyStrong"
            color="warning"
            label={t('today.delayed', { duration: formatDuration(sumDelayMinutes(delays)) })}
          />
        </View>
        <ActionButton
          variant="text"
          label={t('common.undo')}
          accessibilityLabel={t('today.undoDelay')}
          onPress={() => setDelays(savedPlan, delays.slice(0, -1))}
        />
      </View>
      {warnings.map((warning, index) => (
        <View key={index} style={styles.warning}>
          <WarningLabel day={day} warning={warning} />
        </View>
      ))}
    </View>
  );
}

function WarningLabel({ day, warning }: { day: PlanDay; warning: DelayWarning }): ReactElement {
  const localization = useLocalization();
  const getStopName = useStopName();
  const { t } = localization;
  if (warning.kind === 'lateReturn') {
    return <IconLabel icon="alarm" color="warning" label={t('today.lateReturn', { time: warning.returnTime })} />;
  }
  const { icon, message } = describeCheck(warning, localization);
  const stop = day.savedPlan.stops.find(({ id }) => id === warning.stopId)!;
  return <IconLabel icon={icon} color="warning" label={t('today.stopWarning', { name: getStopName(stop), message })} />;
}

const styles = StyleSheet.create({
  notice: { paddingLeft: spacing.md, paddingRight: spacing.xs, borderRadius: radii.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  total: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: spacing.md },
  warning: { paddingRight: spacing.sm, paddingBottom: spacing.md },
});
