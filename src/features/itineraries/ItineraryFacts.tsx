import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Itinerary } from '../../lib/guide/schema';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { MODE_ICONS } from '../common/icons';
import { useAreaName } from '../common/useAreaName';

export function ItineraryFacts({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const { t, formatDuration } = useLocalization();
  const area = useAreaName(itinerary.startAreaId) ?? '';
  return (
    <View style={styles.row}>
      <IconLabel icon="schedule" label={formatDuration(itinerary.totalMinutes)} />
      <IconLabel icon="place" label={t('timeline.stopCount', { count: itinerary.stops.length })} />
      <IconLabel icon={MODE_ICONS[itinerary.mode]} label={t(`itineraries.from.${itinerary.mode}`, { area })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
