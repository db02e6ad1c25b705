import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanContent } from '../../lib/plan/schema';
import { estimateAreaLeg } from '../../lib/plan/timeline';
import { formatTimelineMinutes, parseClockTime } from '../../lib/time/clockTime';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { TimelineRow } from './TimelineRow';
import { useAreaName } from './useAreaName';

/** The time to leave the start area for the first stop. That leg is outside the plan's total. */
export function DepartureRow({ plan }: { plan: PlanContent }): ReactElement | null {
  const { t } = useLocalization();
  const guideIndex = useGuideIndex();
  const area = useAreaName(plan.startAreaId);
  const firstStop = plan.stops[0];
  if (!firstStop || area === undefined) return null;
  const leg = estimateAreaLeg(plan, firstStop, guideIndex);
  const label = leg
    ? t('timeline.leaveBy', { area, time: formatTimelineMinutes(parseClockTime(plan.startTime) - leg.travelMinutes) })
    : t('timeline.startsByBoat');
  return (
    <TimelineRow>
      <View style={styles.label}>
        <IconLabel icon={leg ? 'near-me' : 'directions-boat'} label={label} />
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
