import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanCheck } from '../../lib/checks/planChecks';
import { computeTimeline } from '../../lib/plan/timeline';
import { formatTimelineMinutes, toClockTime } from '../../lib/time/clockTime';
import { getStopStatus, type PlanDay } from '../../lib/today/planDay';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconLabel } from '../../ui/IconLabel';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { describeCheck } from '../common/describeCheck';
import { StopSummary } from '../common/StopSummary';
import { usePushPlaceDetail } from '../common/usePushPlaceDetail';

const STATUS_LABELS = {
  done: { icon: 'check-circle', color: 'verified', messageKey: 'today.stopDone' },
  current: { icon: 'my-location', color: 'primary', messageKey: 'today.stopCurrent' },
  next: { icon: 'arrow-forward', color: 'primary', messageKey: 'today.stopNext' },
} as const;

type Props = { day: PlanDay; stopIndex: number; checks: readonly PlanCheck[] };

/** A stop with its status. A listed stop opens its place; a finished one drops its note and checks. */
export function DayStopCard({ day, stopIndex, checks }: Props): ReactElement {
  const { colors } = useTheme();
  const localization = useLocalization();
  const pushPlaceDetail = usePushPlaceDetail();
  const { t } = localization;
  const stop = day.savedPlan.stops[stopIndex]!;
  const place = useGuideIndex().placesById.get(stop.placeId);
  const status = getStopStatus(day.phase, stopIndex);
  const statusLabel = status === 'later' ? undefined : STATUS_LABELS[status];

  const { arrivalMinutes, departureMinutes } = day.timeline.visits[stopIndex]!;
  const plannedArrival = toClockTime(computeTimeline(day.savedPlan).visits[stopIndex]!.arrivalMinutes);

  return (
    <ContentCard
      onPress={place && (() => pushPlaceDetail(place.id))}
      style={[
        styles.card,
        status === 'done' && { backgroundColor: colors.background },
        (status === 'current' || status === 'next') && { borderColor: colors.primary },
      ]}
    >
      <StopSummary stop={stop}>
        <AppText variant="caption" color="textSecondary">
          {t('today.until', { time: formatTimelineMinutes(departureMinutes) })}
        </AppText>
        {plannedArrival !== toClockTime(arrivalMinutes) && (
          <AppText variant="caption" color="warning">
            {t('today.plannedArrival', { time: plannedArrival })}
          </AppText>
        )}
        {statusLabel && (
          <IconLabel
            variant="captionStrong"
            icon={statusLabel.icon}
            color={statusLabel.color}
            label={t(statusLabel.messageKey)}
          />
        )}
      </StopSummary>
      {status !== 'done' && stop.note.trim() !== '' && <IconLabel icon="notes" label={stop.note} />}
      {status !== 'done' &&
        checks.map((check, index) => <NoticeBanner key={index} {...describeCheck(check, localization)} />)}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
