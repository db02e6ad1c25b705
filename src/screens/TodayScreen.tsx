import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DayActions } from '../features/today/DayActions';
import { DaySummary } from '../features/today/DaySummary';
import { DayTimeline } from '../features/today/DayTimeline';
import { DelayNotice } from '../features/today/DelayNotice';
import { usePlanDay } from '../features/today/usePlanDays';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { RootScreenProps } from '../navigation/routes';
import { openTab } from '../navigation/useRootNavigation';
import { spacing } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { ContentCard } from '../ui/ContentCard';
import { EmptyStateView } from '../ui/EmptyStateView';
import { IconButton } from '../ui/IconButton';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeading } from '../ui/SectionHeading';

export function TodayScreen({ route, navigation }: RootScreenProps<'Today'>): ReactElement {
  const { t, formatDate } = useLocalization();
  const { planId } = route.params;
  const day = usePlanDay(planId);

  if (!day) {
    return (
      <ScreenLayout hasBackButton title={t('today.title')}>
        <ScreenScrollView>
          <EmptyStateView
            icon="event-busy"
            title={t('today.notToday')}
            action={{ label: t('today.openPlans'), onPress: () => openTab(navigation, { screen: 'Plans' }) }}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      hasBackButton
      title={formatDate(day.delayedPlan.date, 'weekdayLong')}
      actions={
        <IconButton
          icon="edit"
          label={t('today.editPlan')}
          onPress={() => navigation.navigate('PlanEditor', { planId })}
        />
      }
      footer={day.phase.kind !== 'finished' && <DayActions day={day} phase={day.phase} />}
    >
      <ScreenScrollView>
        <AppText variant="title" role="heading">
          {day.savedPlan.title}
        </AppText>
        <ContentCard style={styles.summary}>
          <DaySummary day={day} />
        </ContentCard>
        <DelayNotice day={day} />
        {day.timeline.isIncomplete && <NoticeBanner icon="directions-boat" message={t('timeline.incomplete')} />}
        <SectionHeading title={t('today.schedule')} />
        <DayTimeline day={day} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
});
