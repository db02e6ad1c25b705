import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Event, UndatedEvent } from '../../lib/guide/schema';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { CollapsibleSources } from '../common/CollapsibleSources';
import { TintedIcon } from '../common/TintedIcon';
import { describeUsualMonths, getScheduleDetails, getVenueName } from './describeEvent';
import { type EventKind, getKindStyle } from './eventKinds';
import { EventSummary } from './EventSummary';

/** An event under the heading of its date. It opens its place, if it has one. */
export function DatedEventCard({ event, today }: { event: Event; today: CalendarDate }): ReactElement {
  const localization = useLocalization();
  const guideIndex = useGuideIndex();
  const navigation = useRootNavigation();
  const { placeId } = event;
  return (
    <EventCard
      event={event}
      kind={event.kind}
      schedule={getScheduleDetails(event, today, localization).join(' · ')}
      venue={getVenueName(event, guideIndex, localization)}
      onPress={placeId === undefined ? undefined : () => navigation.navigate('PlaceDetail', { placeId })}
    />
  );
}

export function UndatedEventCard({ event }: { event: UndatedEvent }): ReactElement {
  const localization = useLocalization();
  return (
    <EventCard
      event={event}
      kind="festival"
      schedule={describeUsualMonths(event, localization)}
      venue={event.venue && localization.localize(event.venue)}
    />
  );
}

type Props = {
  event: Event | UndatedEvent;
  kind: EventKind | undefined;
  schedule: string;
  venue: string | undefined;
  onPress?: () => void;
};

function EventCard({ event, kind, ...summaryProps }: Props): ReactElement {
  const { hues } = useTheme();
  const { localize } = useLocalization();
  const { icon, hueName } = getKindStyle(kind);
  return (
    <ContentCard style={styles.card}>
      <EventSummary
        leading={<TintedIcon icon={icon} hue={hues[hueName]} />}
        title={localize(event.title)}
        {...summaryProps}
      />
      {event.description && (
        <AppText color="textSecondary" style={styles.description}>
          {localize(event.description)}
        </AppText>
      )}
      <CollapsibleSources sourceIds={event.sourceIds ?? []} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
