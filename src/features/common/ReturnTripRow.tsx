import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { computeReturnTrip } from '../../lib/checks/returnTrip';
import type { PlanContent } from '../../lib/plan/schema';
import { formatTimelineMinutes } from '../../lib/time/clockTime';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { describeLeg } from './describeLeg';
import { TimelineRow } from './TimelineRow';
import { useAreaName } from './useAreaName';

/** The leg back to the start area and the minutes spare or late, for a plan with a return time. */
export function ReturnTripRow({ plan }: { plan: PlanContent }): ReactElement | null {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const trip = computeReturnTrip(plan, useGuideIndex());
  const area = useAreaName(plan.startAreaId) ?? '';
  if (!trip) return null;

  const returnTime = formatTimelineMinutes(trip.returnMinutes);
  if (trip.kind === 'unknown') {
    return (
      <TimelineRow>
        <View style={styles.withoutLeg}>
          <NoticeBanner icon="alarm" message={t(`returnTrip.${trip.reason}`, { returnTime })} />
        </View>
      </TimelineRow>
    );
  }

  const leg = {
    travelMinutesFromPrev: trip.leg.travelMinutes,
    travelMeters: trip.leg.travelMeters,
    travelSource: 'estimate',
  } as const;
  const message = t(`returnTrip.${trip.kind}`, {
    area,
    returnTime,
    arrivalTime: formatTimelineMinutes(trip.arrivalMinutes),
    duration: formatDuration(trip.kind === 'late' ? trip.lateMinutes : trip.spareMinutes),
  });
  return (
    <TimelineRow>
      <View style={styles.leg}>
        <IconLabel {...describeLeg(leg, false, plan.mode, localization)} />
      </View>
      <NoticeBanner icon="alarm" tone={trip.kind === 'late' ? 'danger' : 'success'} message={message} />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  leg: { paddingHorizontal: spacing.sm, paddingVertical: 14 },
  withoutLeg: { paddingTop: spacing.md },
});
