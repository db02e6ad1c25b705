import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { isBoatLeg } from '../../lib/plan/legs';
import { findVisitChecks } from '../../lib/today/delayWarnings';
import type { PlanDay } from '../../lib/today/planDay';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { DepartureRow } from '../common/DepartureRow';
import { describeLeg } from '../common/describeLeg';
import { ReturnTripRow } from '../common/ReturnTripRow';
import { TimelineRow } from '../common/TimelineRow';
import { DayStopCard } from './DayStopCard';

/** Every stop at its delayed time. Legs show their planned minutes, since a delay does not lengthen the way. */
export function DayTimeline({ day }: { day: PlanDay }): ReactElement {
  const localization = useLocalization();
  const checks = findVisitChecks(day.delayedPlan, useGuideIndex());
  const { stops, mode } = day.savedPlan;
  return (
    <View>
      <DepartureRow plan={day.delayedPlan} />
      {stops.map((stop, index) => {
        const origin = stops[index - 1];
        return (
          <Fragment key={stop.id}>
            {origin && (
              <TimelineRow>
                <View style={styles.leg}>
                  <IconLabel {...describeLeg(stop, isBoatLeg(origin, stop), mode, localization)} />
                </View>
              </TimelineRow>
            )}
            <TimelineRow stop={{ index, arrivalMinutes: day.timeline.visits[index]!.arrivalMinutes }}>
              <DayStopCard day={day} stopIndex={index} checks={checks.filter((check) => check.stopId === stop.id)} />
            </TimelineRow>
          </Fragment>
        );
      })}
      <ReturnTripRow plan={day.delayedPlan} />
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
