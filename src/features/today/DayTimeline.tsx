import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { findVisitChecks } from '../../lib/today/delayWarnings';
import type { PlanDay } from '../../lib/today/planDay';
import { DepartureRow } from '../common/DepartureRow';
import { LegRow } from '../common/LegRow';
import { ReturnTripRow } from '../common/ReturnTripRow';
import { TimelineRow } from '../common/TimelineRow';
import { DayStopCard } from './DayStopCard';

/** Every stop at its delayed time. Legs show their planned minutes, since a delay does not add distance. */
export function DayTimeline({ day }: { day: PlanDay }): ReactElement {
  const checks = findVisitChecks(day.delayedPlan, useGuideIndex());
  const { stops, mode } = day.savedPlan;
  return (
    <View>
      <DepartureRow plan={day.delayedPlan} />
      {stops.map((stop, index) => {
        const origin = stops[index - 1];
        return (
          <Fragment key={stop.id}>
            {origin && <LegRow origin={origin} destination={stop} mode={mode} />}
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
