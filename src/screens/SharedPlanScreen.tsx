import { type ReactElement, useMemo } from 'react';

import { PlanTimeline } from '../features/common/PlanTimeline';
import { RouteSummaryCard } from '../features/common/RouteSummaryCard';
import { SaveCopyButton } from '../features/share/SaveCopyButton';
import { SharedPlanHeader } from '../features/share/SharedPlanHeader';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import { matchPlanToGuide } from '../lib/share/matchPlanToGuide';
import { parsePlanLink } from '../lib/share/planLink';
import type { RootScreenProps } from '../navigation/routes';
import { EmptyStateView } from '../ui/EmptyStateView';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function SharedPlanScreen({ route, navigation }: RootScreenProps<'SharedPlan'>): ReactElement {
  const { t } = useLocalization();
  const guideIndex = useGuideIndex();
  const { text } = route.params;
  const plan = useMemo(() => {
    const sentPlan = parsePlanLink(text);
    return sentPlan && matchPlanToGuide(sentPlan, guideIndex);
  }, [text, guideIndex]);

  if (!plan) {
    return (
      <ScreenLayout hasBackButton title={t('sharedPlan.title')}>
        <ScreenScrollView>
          <EmptyStateView
            icon="link-off"
            title={t('sharedPlan.unreadable')}
            message={t('sharedPlan.unreadableHint')}
            action={{ label: t('sharedPlan.pasteMessage'), onPress: () => navigation.replace('ImportPlan') }}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  // A second link replaces `text` on the open screen; the key resets the scroll position and the button.
  return (
    <ScreenLayout key={text} hasBackButton title={t('sharedPlan.title')} footer={<SaveCopyButton plan={plan} />}>
      <ScreenScrollView>
        <SharedPlanHeader plan={plan} />
        <RouteSummaryCard plan={plan} />
        {plan.stops.some((stop) => !guideIndex.placesById.has(stop.placeId)) && (
          <NoticeBanner tone="info" message={t('sharedPlan.unknownPlaces')} />
        )}
        <PlanTimeline plan={plan} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
