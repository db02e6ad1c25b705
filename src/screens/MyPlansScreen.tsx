import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftList } from '../features/plans/DraftList';
import { SwipeablePlanCard } from '../features/plans/SwipeablePlanCard';
import { useCreatePlan } from '../features/plans/useCreatePlan';
import { useAppStore, useStores } from '../hooks/useAppStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { sortPlansByUpdate } from '../lib/plan/sortPlans';
import { openItineraryList, useRootNavigation } from '../navigation/useRootNavigation';
import { loadPlansAndDrafts } from '../store/createStores';
import { spacing } from '../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { EmptyStateView } from '../ui/EmptyStateView';
import { LoadingView } from '../ui/LoadingView';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useScrollContentStyle } from '../ui/useScrollContentStyle';

export function MyPlansScreen(): ReactElement {
  const { t } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const plansById = useAppStore('plans', (state) => state.plansById);
  const plans = useMemo(() => sortPlansByUpdate(plansById), [plansById]);
  return (
    <ScreenLayout title={t('plans.title')}>
      <FlashList
        data={plans}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {/* The key keeps a recycled row from inheriting a deleted plan's swipe position. */}
            <SwipeablePlanCard key={item.id} plan={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={PlansHeader}
        ListEmptyComponent={PlansEmptyState}
      />
    </ScreenLayout>
  );
}

function PlansHeader(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const createNewPlan = useCreatePlan();
  const stores = useStores();
  const hasLoadFailed = useAppStore('plans', (state) => state.status === 'failed');
  const unreadablePlanCount = useAppStore('plans', (state) => state.unreadableCount);
  const unreadableCount = unreadablePlanCount + useAppStore('drafts', (state) => state.unreadableCount);
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <ActionButton icon="add" label={t('plans.newPlan')} onPress={() => createNewPlan()} style={styles.button} />
        <ActionButton
          variant="tonal"
          icon="content-paste"
          label={t('plans.import')}
          onPress={() => navigation.navigate('ImportPlan')}
          style={styles.button}
        />
      </View>
      {unreadableCount > 0 && <NoticeBanner message={t('plans.unreadable', { count: unreadableCount })} />}
      <DraftList />
      {hasLoadFailed && (
        <EmptyStateView
          icon="error-outline"
          title={t('plans.loadFailed')}
          message={t('plans.loadFailedHint')}
          action={{ label: t('common.retry'), onPress: () => loadPlansAndDrafts(stores) }}
        />
      )}
    </View>
  );
}

function PlansEmptyState(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const status = useAppStore('plans', (state) => state.status);
  if (status === 'loading') return <LoadingView />;
  if (status === 'failed') return null;
  return (
    <EmptyStateView
      icon="route"
      title={t('plans.empty')}
      message={t('plans.emptyHint')}
      action={{ label: t('plans.browseRoutes'), onPress: () => openItineraryList(navigation) }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  row: { paddingBottom: spacing.md },
});
