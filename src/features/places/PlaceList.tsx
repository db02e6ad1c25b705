import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { FacilityType, Place } from '../../lib/guide/schema';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/tokens';
import { useSearchListProps } from '../../ui/useSearchListProps';
import { PlaceRow } from '../common/PlaceRow';
import { FacilitySummary } from './FacilitySummary';
import { FavouriteButton } from './FavouriteButton';

type Props = Pick<
  FlashListProps<Place>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onScroll'
> & {
  places: readonly Place[];
  /** Names each place's category, for a list that mixes them. */
  showsCategory?: boolean;
  filteredFacilityTypes?: readonly FacilityType[];
  ref?: Ref<FlashListRef<Place>>;
};

/** A virtualised list of places that open Place Detail. */
export function PlaceList({ places, showsCategory = false, filteredFacilityTypes, ...listProps }: Props): ReactElement {
  const searchListProps = useSearchListProps();
  return (
    <FlashList
      {...searchListProps}
      {...listProps}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <PlaceListItem place={item} showsCategory={showsCategory} filteredFacilityTypes={filteredFacilityTypes} />
      )}
      // Otherwise the list scrolls to follow a row that a new query or filter has moved.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

type ItemProps = Pick<Props, 'showsCategory' | 'filteredFacilityTypes'> & { place: Place };

const PlaceListItem = memo(function PlaceListItem({
  place,
  showsCategory,
  filteredFacilityTypes,
}: ItemProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();

  function openPlace(): void {
    Keyboard.dismiss();
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  return (
    <View style={styles.item}>
      <PlaceRow
        place={place}
        detail={showsCategory ? t(`category.${place.category}`) : undefined}
        trailing={<FavouriteButton place={place} />}
        onPress={openPlace}
      >
        <FacilitySummary facilities={place.facilities} filteredTypes={filteredFacilityTypes} />
      </PlaceRow>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
