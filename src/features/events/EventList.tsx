import type { ReactElement, Ref } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useBodrumDate } from '../../hooks/useClock';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { groupEventsByDate } from '../../lib/events/groupEventsByDate';
import { sortUndatedEvents } from '../../lib/events/sortUndatedEvents';
import type { Event, UndatedEvent } from '../../lib/guide/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { useScrollContentStyle } from '../../ui/useScrollContentStyle';
import { formatDateHeading } from './describeEvent';
import { DatedEventCard, UndatedEventCard } from './EventCards';
import type { EventKind } from './eventKinds';
import { useUpcomingEvents } from './useUpcomingEvents';

/** `key` is the section's date, or "undated". */
type Section = { key: string; title: string; data: (Event | UndatedEvent)[] };

export type EventListHandle = SectionList<Event | UndatedEvent, Section>;

type Props = {
  /** Undefined stands for all kinds. */
  kind: EventKind | undefined;
  /** Replaces the dated events when there are none. */
  emptyState: ReactElement;
  ref: Ref<EventListHandle>;
};

/** The upcoming events by date, then the festivals whose dates are not announced. */
export function EventList({ kind, emptyState, ref }: Props): ReactElement {
  const { colors } = useTheme();
  const localization = useLocalization();
  const contentStyle = useScrollContentStyle();
  const { guide } = useGuideIndex();
  const today = useBodrumDate();
  const datedEvents = useUpcomingEvents().filter((event) => kind === undefined || event.kind === kind);
  const undatedEvents = kind === undefined || kind === 'festival' ? sortUndatedEvents(guide.undatedEvents, today) : [];

  const sections: Section[] = groupEventsByDate(datedEvents, today).map(({ date, events }) => ({
    key: date,
    title: formatDateHeading(date, today, localization),
    data: events,
  }));
  if (undatedEvents.length > 0) {
    sections.push({ key: 'undated', title: localization.t('events.undatedTitle'), data: undatedEvents });
  }
  // Undated festivals are a full answer to the Festivals filter, but not to the unfiltered list.
  const isEmpty = kind === undefined ? datedEvents.length === 0 : sections.length === 0;

  return (
    <SectionList
      ref={ref}
      sections={sections}
      keyExtractor={(event) => event.id}
      // A section's header and footer count as items.
      initialNumToRender={15}
      stickySectionHeadersEnabled
      renderSectionHeader={({ section }) => (
        <View style={[styles.heading, { backgroundColor: colors.background }]}>
          <AppText
            variant="headline"
            role="heading"
            color={section.key === today ? 'primary' : 'text'}
            maxFontSizeMultiplier={1.5}
          >
            {section.title}
          </AppText>
        </View>
      )}
      renderItem={({ item }) =>
        'usualMonths' in item ? <UndatedEventCard event={item} /> : <DatedEventCard event={item} today={today} />
      }
      ListHeaderComponent={isEmpty ? emptyState : null}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
