import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Itinerary } from '../../lib/guide/schema';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { GuidePicture } from '../common/GuidePicture';
import { ItineraryFacts } from './ItineraryFacts';
import { RouteLocator } from './RouteLocator';

type Props = { itinerary: Itinerary; onPress: () => void };

export function ItineraryCard({ itinerary, onPress }: Props): ReactElement {
  const { localize } = useLocalization();
  return (
    <ContentCard onPress={onPress} style={styles.card}>
      <View>
        <GuidePicture photos={itinerary.photo && [itinerary.photo]} size="cover" style={styles.cover} />
        <RouteLocator itinerary={itinerary} />
      </View>
      <View style={styles.text}>
        <AppText variant="headline">{localize(itinerary.title)}</AppText>
        <ItineraryFacts itinerary={itinerary} />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.lg },
  cover: { width: '100%', aspectRatio: 1.9 },
  text: { gap: 6, padding: 14, paddingTop: spacing.md },
});
