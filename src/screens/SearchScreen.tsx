import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouritesHint } from '../features/common/FavouritesHint';
import { PlaceCount } from '../features/places/PlaceCount';
import { PlaceList } from '../features/places/PlaceList';
import { SearchSuggestions } from '../features/places/SearchSuggestions';
import { useFavouritePlaces } from '../hooks/useFavouritePlaces';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { Place } from '../lib/guide/schema';
import type { ExploreStackParams } from '../navigation/routes';
import { contentColumn, spacing } from '../theme/tokens';
import { EmptyStateView } from '../ui/EmptyStateView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SearchField } from '../ui/SearchField';
import { SectionHeading } from '../ui/SectionHeading';

export function SearchScreen({ navigation }: NativeStackScreenProps<ExploreStackParams, 'Search'>): ReactElement {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const resultListRef = useRef<FlashListRef<Place>>(null);
  const results = usePlaceSearch(query);
  const favouritePlaces = useFavouritePlaces();

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    resultListRef.current?.scrollToTop();
  }

  return (
    <ScreenLayout hasBackButton title={t('placeSearch.title')}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('placeSearch.field')} query={query} onChange={changeQuery} />
      </View>
      {results === undefined ? (
        <PlaceList
          key="favourites"
          showsCategory
          places={favouritePlaces}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <SectionHeading title={t('common.favourites')} />
            </View>
          }
          ListEmptyComponent={<FavouritesHint />}
          ListFooterComponent={
            <SearchSuggestions
              onSelectCategory={(category) => navigation.navigate('CategoryList', { category })}
              onSelectQuery={changeQuery}
            />
          }
        />
      ) : (
        <PlaceList
          key="results"
          ref={resultListRef}
          showsCategory
          places={results}
          ListHeaderComponent={
            <View style={styles.listHeader}>{results.length > 0 && <PlaceCount count={results.length} />}</View>
          }
          ListEmptyComponent={
            <EmptyStateView
              icon="search-off"
              title={t('common.noPlacesMatch')}
              message={t('placeSearch.noMatchHint')}
              action={{ label: t('placeSearch.startOver'), onPress: () => changeQuery('') }}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  field: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
