import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventKindChips } from '../features/events/EventKindChips';
import type { EventKind } from '../features/events/eventKinds';
import { EventList, type EventListHandle } from '../features/events/EventList';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { TabParams } from '../navigation/routes';
import { contentColumn, spacing } from '../theme/tokens';
import { EmptyStateView } from '../ui/EmptyStateView';
import { ScreenLayout } from '../ui/ScreenLayout';

export function EventsScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabParams, 'Events'>): ReactElement {
  const { t } = useLocalization();
  const listRef = useRef<EventListHandle>(null);
  useScrollToTop(listRef);

  // `params` changes with the filter, and each time an event on Home opens this screen.
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [params]);

  const kind = params?.kind;
  const selectKind = (newKind: EventKind | undefined): void => navigation.setParams({ kind: newKind });
  const emptyAction =
    kind === undefined
      ? { label: t('events.openSettings'), onPress: () => navigation.navigate('Settings') }
      : { label: t('events.showAll'), onPress: () => selectKind(undefined) };

  return (
    <ScreenLayout title={t('tabs.events')}>
      <View style={styles.filters}>
        <EventKindChips selectedKind={kind} onChange={selectKind} />
      </View>
      <EventList
        ref={listRef}
        kind={kind}
        emptyState={
          <EmptyStateView
            icon="event-busy"
            title={t('events.empty')}
            message={t('events.emptyHint')}
            action={emptyAction}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
