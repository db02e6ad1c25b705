import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFavouritePlaces } from '../../hooks/useFavouritePlaces';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { SectionHeading } from '../../ui/SectionHeading';
import { FavouritesHint } from '../common/FavouritesHint';
import { GuidePicture } from '../common/GuidePicture';
import { useAreaName } from '../common/useAreaName';

const CARD_WIDTH = 156;
const MAX_CARD_WIDTH = 272;

export function FavouritesSection(): ReactElement {
  const { t } = useLocalization();
  const places = useFavouritePlaces();
  return (
    <>
      <SectionHeading title={t('common.favourites')} />
      {places.length === 0 ? (
        <FavouritesHint />
      ) : (
        <FlatList
          horizontal
          data={places}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => <FavouriteCard place={item} />}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

function FavouriteCard({ place }: { place: Place }): ReactElement {
  const { localize } = useLocalization();
  const navigation = useRootNavigation();
  const { fontScale } = useWindowDimensions();
  const areaName = useAreaName(place.areaId);
  const width = Math.min(CARD_WIDTH * Math.max(fontScale, 1), MAX_CARD_WIDTH);
  return (
    <ContentCard
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={[styles.card, { width }]}
    >
      <GuidePicture photos={place.photos} size="cover" style={styles.picture} />
      <View style={styles.cardText}>
        <AppText variant="bodyStrong">{localize(place.name)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {areaName}
        </AppText>
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1 },
  picture: { aspectRatio: 3 / 2 },
  cardText: { gap: 2, padding: spacing.md },
});
