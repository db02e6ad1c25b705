import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { isBoatLeg } from '../../lib/plan/legs';
import { formatTimelineMinutes } from '../../lib/time/clockTime';
import type { ActivePhase, PlanDay } from '../../lib/today/planDay';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { GuidePicture } from '../common/GuidePicture';
import { MODE_ICONS } from '../common/icons';
import { useAreaName } from '../common/useAreaName';
import { useRowDensity } from '../common/useRowDensity';
import { useStopName } from '../common/useStopName';

const PHASE_MESSAGE_KEYS = {
  beforeStart: 'today.firstStop',
  travelling: 'today.onTheWay',
  visiting: 'today.atStop',
} as const;

type Props = { day: PlanDay; phase: ActivePhase };

/** The current or next stop, and the time to leave or arrive. */
export function ActiveStopSummary({ day, phase }: Props): ReactElement {
  const { t } = useLocalization();
  const { placesById } = useGuideIndex();
  const getStopName = useStopName();
  const hasThumbnail = useRowDensity() !== 'minimal';
  const { stops } = day.savedPlan;
  const stop = stops[phase.stopIndex]!;
  return (
    <>
      <View style={styles.stop}>
        {hasThumbnail && (
          <GuidePicture photos={placesById.get(stop.placeId)?.photos} size="thumbnail" style={styles.thumbnail} />
        )}
        <View style={styles.stopText}>
          <AppText variant="captionStrong" color="primary">
            {t(PHASE_MESSAGE_KEYS[phase.kind], { number: phase.stopIndex + 1, total: stops.length })}
          </AppText>
          <AppText variant="section">{getStopName(stop)}</AppText>
        </View>
      </View>
      {stop.note.trim() !== '' && <IconLabel icon="notes" label={stop.note} />}
      <DueTimePanel day={day} phase={phase} />
    </>
  );
}

function DueTimePanel({ day, phase }: Props): ReactElement {
  const { colors } = useTheme();
  const { t, formatDuration } = useLocalization();
  const getStopName = useStopName();
  const { stops, mode, startAreaId, returnTime } = day.savedPlan;
  const area = useAreaName(startAreaId);
  const stop = stops[phase.stopIndex]!;
  const nextStop = phase.kind === 'visiting' ? stops[phase.stopIndex + 1] : undefined;
  const isLastVisit = phase.kind === 'visiting' && !nextStop;

  function describeDueTime(): string {
    const time = formatTimelineMinutes(phase.dueMinutes);
    if (phase.kind === 'visiting') return t('today.leaveAt', { time });
    const hasAreaLeg = phase.kind === 'beforeStart' && area !== undefined && !stop.placeSnapshot.isBoatOnly;
    return hasAreaLeg ? t('timeline.leaveBy', { area, time }) : t('today.arriveAt', { time });
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.dueTime}>
        <AppText variant="headline" style={styles.shrinking}>
          {describeDueTime()}
        </AppText>
        <AppText variant="time" color="primary" style={styles.shrinking}>
          {t('today.countdown', { duration: formatDuration(phase.dueMinutes - day.nowMinutes) })}
        </AppText>
      </View>
      {nextStop && (
        <IconLabel
          icon={isBoatLeg(stop, nextStop) ? 'directions-boat' : MODE_ICONS[mode]}
          label={t('today.next', {
            name: getStopName(nextStop),
            time: formatTimelineMinutes(day.timeline.visits[phase.stopIndex + 1]!.arrivalMinutes),
          })}
        />
      )}
      {isLastVisit && returnTime && <IconLabel icon="alarm" label={t('share.backBy', { time: returnTime })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radii.sm },
  stopText: { flex: 1, gap: 2 },
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.sm },
  dueTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
