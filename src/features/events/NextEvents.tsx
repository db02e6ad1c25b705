import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBodrumDate } from '../../hooks/useClock';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { isMultiDayEvent } from '../../lib/events/eventDates';
import { groupEventsByDate } from '../../lib/events/groupEventsByDate';
import type { Event } from '../../lib/guide/schema';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { SectionHeading } from '../../ui/SectionHeading';
import { HintCard } from '../common/HintCard';
import { TINT_OPACITY } from '../common/TintedIcon';
import { formatEventDate, getRelativeDayName, getScheduleDetails, getVenueName } from './describeEvent';
import { getKindStyle } from './eventKinds';
import { EventSummary } from './EventSummary';
import { useUpcomingEvents } from './useUpcomingEvents';

const EVENT_COUNT = 3;

/** Home's section with the next three events. */
export function NextEvents(): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const today = useBodrumDate();
  const groups = groupEventsByDate(useUpcomingEvents().slice(0, EVENT_COUNT), today);
  // New parameters clear the list's filter and scroll it to the top, where these events are.
  const openEventList = (): void => openTab(navigation, { screen: 'Events', params: { kind: undefined } });

  function openEvent({ placeId }: Event): void {
    if (placeId === undefined) openEventList();
    else navigation.navigate('PlaceDetail', { placeId });
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('home.comingUp')} action={{ label: t('home.allEvents'), onPress: openEventList }} />
      {groups.length === 0 && <HintCard icon="event-busy" hue={hues.events} message={t('events.empty')} />}
      {groups.flatMap(({ date, events }) =>
        events.map((event) => (
          <EventRow key={event.id} event={event} date={date} today={today} onPress={() => openEvent(event)} />
        )),
      )}
    </View>
  );
}

type RowProps = { event: Event; date: CalendarDate; today: CalendarDate; onPress: () => void };

function EventRow({ event, date, today, onPress }: RowProps): ReactElement {
  const { hues } = useTheme();
  const localization = useLocalization();
  const guideIndex = useGuideIndex();
  const singleDate = isMultiDayEvent(event) ? undefined : formatEventDate(date, today, 'weekdayShort', localization);
  const dayName = getRelativeDayName(date, today, localization) ?? singleDate;
  return (
    <ContentCard>
      <EventSummary
        leading={<DateBadge date={date} hue={hues[getKindStyle(event.kind).hueName]} />}
        title={localization.localize(event.title)}
        schedule={[dayName, ...getScheduleDetails(event, today, localization)].filter(Boolean).join(' · ')}
        venue={getVenueName(event, guideIndex, localization)}
        onPress={onPress}
      />
    </ContentCard>
  );
}

/** Repeats the row's date as a fixed-size calendar leaf. */
function DateBadge({ date, hue }: { date: CalendarDate; hue: string }): ReactElement {
  const { formatDate } = useLocalization();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: applyOpacity(hue, TINT_OPACITY) }]}>
      <AppText variant="label" color="textSecondary" allowFontScaling={false}>
        {formatDate(date, 'monthShort')}
      </AppText>
      <AppText variant="section" allowFontScaling={false} style={{ color: hue }}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  badge: { width: 52, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
