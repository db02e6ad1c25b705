import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceCount } from '../features/places/PlaceCount';
import { PlaceFilterBar } from '../features/places/PlaceFilterBar';
import { PlaceList } from '../features/places/PlaceList';
import { useCategoryPlaces } from '../features/places/useCategoryPlaces';
import { useLocalization } from '../i18n/LocalizationProvider';
import { NO_FILTERS } from '../lib/places/filterPlaces';
import type { ExploreStackParams } from '../navigation/routes';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { spacing, textVariants } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { IconButton } from '../ui/IconButton';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SearchField } from '../ui/SearchField';

export function CategoryListScreen({
  route,
}: NativeStackScreenProps<ExploreStackParams, 'CategoryList'>): ReactElement {
  const { category } = route.params;
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const { allPlaces, matchingPlaces, unverifiedMatchCount } = useCategoryPlaces(category, query, filters);
  const title = t(`categories.${category}`);

  function clearFilters(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <ScreenLayout
      hasBackButton
      title={isHeadingVisible ? undefined : title}
      actions={
        <IconButton
          icon="map"
          label={t('place.showOnMap')}
          onPress={() => openTab(navigation, { screen: 'Map', params: { category } })}
        />
      }
    >
      <PlaceList
        places={matchingPlaces}
        filteredFacilityTypes={filters.facilityTypes}
        onScroll={({ nativeEvent }) => setIsHeadingVisible(nativeEvent.contentOffset.y < textVariants.title.lineHeight)}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.heading}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <PlaceCount count={matchingPlaces.length} />
            </View>
            <SearchField label={t('placeList.searchCategory')} query={query} onChange={setQuery} />
            <PlaceFilterBar places={allPlaces} filters={filters} onChange={setFilters} />
          </View>
        }
        ListEmptyComponent={
          <EmptyStateView
            icon="search-off"
            title={t('common.noPlacesMatch')}
            message={
              unverifiedMatchCount > 0
                ? t('placeList.unverifiedMatchCount', { count: unverifiedMatchCount })
                : t('placeList.filterHint')
            }
            action={{ label: t('placeList.clearFilters'), onPress: clearFilters }}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { gap: 2, paddingBottom: spacing.xs },
});
