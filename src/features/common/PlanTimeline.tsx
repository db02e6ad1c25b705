import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanContent, PlanStop } from '../../lib/plan/schema';
import { computeTimeline } from '../../lib/plan/timeline';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconLabel } from '../../ui/IconLabel';
import { DepartureRow } from './DepartureRow';
import { LegRow } from './LegRow';
import { StopSummary } from './StopSummary';
import { TimelineRow } from './TimelineRow';
import { usePushPlaceDetail } from './usePushPlaceDetail';

/** A read-only day: stops with times and notes, and the legs between them. A listed stop opens its place. */
export function PlanTimeline({ plan }: { plan: PlanContent }): ReactElement {
  const { visits } = computeTimeline(plan);
  return (
    <View>
      <DepartureRow plan={plan} />
      {plan.stops.map((stop, index) => {
        const origin = plan.stops[index - 1];
        return (
          <Fragment key={stop.id}>
            {origin && <LegRow origin={origin} destination={stop} mode={plan.mode} />}
            <TimelineRow stop={{ index, arrivalMinutes: visits[index]!.arrivalMinutes }}>
              <StopCard stop={stop} />
            </TimelineRow>
          </Fragment>
        );
      })}
    </View>
  );
}

function StopCard({ stop }: { stop: PlanStop }): ReactElement {
  const { t, formatDuration } = useLocalization();
  const pushPlaceDetail = usePushPlaceDetail();
  const place = useGuideIndex().placesById.get(stop.placeId);
  const duration = formatDuration(stop.visitMinutes);
  return (
    <ContentCard onPress={place && (() => pushPlaceDetail(place.id))} style={styles.card}>
      <StopSummary stop={stop}>
        <AppText variant="caption" color="textSecondary">
          {place ? `${t(`category.${place.category}`)} · ${duration}` : duration}
        </AppText>
      </StopSummary>
      {stop.note.trim() !== '' && <IconLabel icon="notes" label={stop.note} />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
