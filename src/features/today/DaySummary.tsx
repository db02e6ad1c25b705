import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { computeReturnTrip } from '../../lib/checks/returnTrip';
import { formatTimelineMinutes, formatTimelineRange } from '../../lib/time/clockTime';
import type { PlanDay } from '../../lib/today/planDay';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { ActiveStopSummary } from './ActiveStopSummary';
import { DayProgressBar } from './DayProgressBar';

/** The state of the day at this minute. It contains no control, so it may be inside one. */
export function DaySummary({ day }: { day: PlanDay }): ReactElement {
  return (
    <View style={styles.summary}>
      <DayProgressBar day={day} />
      {day.phase.kind === 'finished' ? (
        <FinishedSummary day={day} />
      ) : (
        <ActiveStopSummary day={day} phase={day.phase} />
      )}
    </View>
  );
}

function FinishedSummary({ day: { timeline, delayedPlan, nowMinutes } }: { day: PlanDay }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const returnTrip = computeReturnTrip(delayedPlan, useGuideIndex());
  const timeRange = formatTimelineRange(timeline.startMinutes, timeline.endMinutes);
  return (
    <View style={styles.finished}>
      <View style={[styles.disc, { backgroundColor: colors.verifiedContainer }]}>
        <Icon name="check" size={28} color="verified" />
      </View>
      <View style={styles.text}>
        <AppText variant="headline">{t('today.finished')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${t('timeline.stopCount', { count: timeline.visits.length })} · ${timeRange}`}
        </AppText>
        {returnTrip && nowMinutes < returnTrip.returnMinutes && (
          <IconLabel
            icon="alarm"
            variant="bodyStrong"
            color="warning"
            label={t('share.backBy', { time: formatTimelineMinutes(returnTrip.returnMinutes) })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  finished: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { flex: 1, gap: 2 },
});
