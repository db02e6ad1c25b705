import type { ReactElement, Ref } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useBodrumDate } from '../../hooks/useClock';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { groupEventsByDate } from '../../lib/events/groupEventsByDate';
import { sortUndatedEvents } from '../../lib/events/sortUndatedEvents';
import type { Event } from '../../lib/guide/schema';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { useScrollContentStyle } from '../../ui/useScrollContentStyle';
import { formatEventDate, getRelativeDayName } from './describeEvent';
import { DatedEventCard, UndatedEventCard } from './EventCards';
import type { EventKind } from './eventKinds';
import { useUpcomingEvents } from './useUpcomingEvents';

export type EventListHandle = SectionList<Event, { date: CalendarDate }>;

type Props = {
  /** Undefined stands for all kinds. */
  kind: EventKind | undefined;
  /** Replaces the dated events when there are none. */
  emptyState: ReactElement;
  ref: Ref<EventListHandle>;
};

/** The upcoming events by date, then the festivals whose dates are not announced. */
export function EventList({ kind, emptyState, ref }: Props): ReactElement {
  const contentStyle = useScrollContentStyle();
  const today = useBodrumDate();
  const events = useUpcomingEvents().filter((event) => kind === undefined || event.kind === kind);
  const sections = groupEventsByDate(events, today).map((group) => ({
    key: group.date,
    date: group.date,
    data: group.events,
  }));
  return (
    <SectionList
      ref={ref}
      sections={sections}
      keyExtractor={(event) => event.id}
      // A section's header and footer count as items.
      initialNumToRender={15}
      stickySectionHeadersEnabled
      renderSectionHeader={({ section }) => <DateHeading date={section.date} today={today} />}
      renderItem={({ item }) => <DatedEventCard event={item} today={today} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={kind === undefined || kind === 'festival' ? <UndatedEvents today={today} /> : null}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

function DateHeading({ date, today }: { date: CalendarDate; today: CalendarDate }): ReactElement {
  const { colors } = useTheme();
  const localization = useLocalization();
  const parts = [
    getRelativeDayName(date, today, localization),
    formatEventDate(date, today, 'weekdayLong', localization),
  ];
  return (
    <View style={[styles.heading, { backgroundColor: colors.background }]}>
      <AppText
        variant="headline"
        role="heading"
        color={date === today ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

function UndatedEvents({ today }: { today: CalendarDate }): ReactElement | null {
  const { t } = useLocalization();
  const { undatedEvents } = useGuideIndex().guide;
  if (undatedEvents.length === 0) return null;
  return (
    <View>
      <AppText variant="section" role="heading" style={styles.undatedHeading}>
        {t('events.undatedTitle')}
      </AppText>
      {sortUndatedEvents(undatedEvents, today).map((event) => (
        <UndatedEventCard key={event.id} event={event} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { paddingVertical: spacing.sm },
  undatedHeading: { paddingVertical: spacing.md },
});
