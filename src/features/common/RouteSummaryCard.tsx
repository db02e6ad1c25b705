import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanContent } from '../../lib/plan/schema';
import { resolveStopPlace } from '../../lib/plan/stopPlace';
import { computeTimeline } from '../../lib/plan/timeline';
import { formatTimelineRange } from '../../lib/time/clockTime';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { RouteDrawing } from './RouteDrawing';

type Props = PropsWithChildren<{ plan: PlanContent }>;

/** The route drawing and the totals of a plan with at least one stop. The children follow the totals. */
export function RouteSummaryCard({ plan, children }: Props): ReactElement {
  const { t, formatDuration } = useLocalization();
  const guideIndex = useGuideIndex();
  const timeline = computeTimeline(plan);
  const positions = plan.stops.map((stop) => {
    const { lat, lon } = resolveStopPlace(stop, guideIndex);
    return { lat, lon };
  });
  const total = t('timeline.total', { duration: formatDuration(timeline.totalMinutes) });
  return (
    <>
      <ContentCard>
        <RouteDrawing positions={positions} />
        <View style={styles.summary}>
          <View style={styles.totals}>
            <AppText variant="time">{formatTimelineRange(timeline.startMinutes, timeline.endMinutes)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`${total} · ${t('timeline.stopCount', { count: plan.stops.length })}`}
            </AppText>
          </View>
          {children}
        </View>
      </ContentCard>
      {timeline.isIncomplete && <NoticeBanner icon="directions-boat" message={t('timeline.incomplete')} />}
      {timeline.isPastMidnight && <NoticeBanner icon="bedtime" message={t('timeline.pastMidnight')} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: spacing.xs },
  totals: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
