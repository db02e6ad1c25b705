import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { sortByDistance } from '../../lib/places/sortByDistance';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { contentColumn, spacing } from '../../theme/tokens';
import { EmptyStateView } from '../../ui/EmptyStateView';
import { IconButton } from '../../ui/IconButton';
import { PANEL_HEIGHT, PANEL_OVERLAP } from './mapLayout';
import { MapPlaceRow } from './MapPlaceRow';
import { OriginPicker } from './OriginPicker';
import { PanelHeader, StatusHeader } from './PanelHeader';
import { PlaceCard } from './PlaceCard';
import type { DistanceOrigin } from './useDistanceOrigin';
import type { MapSelection } from './useMapSelection';
import type { StreetMapStatus } from './useStreetMapStatus';

type Props = { status: StreetMapStatus; selection: MapSelection; origin: DistanceOrigin };

/** Everything under the map: its status, the selected place or cluster, and the places by distance. */
export function PlacePanel({ status, selection, origin }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { category, places, selectedPlaces, clearSelection } = selection;
  const selectedPlace = selectedPlaces.length === 1 ? selectedPlaces[0] : undefined;
  const isClusterSelected = selectedPlaces.length > 1;

  // The list starts closed under the street map and open without it. Each of the two keeps its own choice.
  const [openLists, setOpenLists] = useState({ streetMap: false, fallback: true });
  const listName = status.isUnavailable ? 'fallback' : 'streetMap';
  const isListOpen = openLists[listName];
  const listedPlaces = isClusterSelected ? selectedPlaces : places;
  const sortedPlaces = useMemo(
    () => sortByDistance(listedPlaces, origin.coordinates).map(({ place }) => place),
    [listedPlaces, origin.coordinates],
  );
  const hasList = isListOpen || isClusterSelected || places.length === 0;

  function openPlace(place: Place): void {
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  const header = isClusterSelected ? (
    <View style={styles.clusterHeader}>
      <PanelHeader title={t('map.placesHere', { count: selectedPlaces.length })}>
        <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={clearSelection} />
      </PanelHeader>
    </View>
  ) : (
    <>
      {(!selectedPlace || status.isUnavailable || isListOpen) && (
        <StatusHeader
          status={status}
          placeCount={places.length}
          isListOpen={isListOpen}
          onToggleList={() => setOpenLists({ ...openLists, [listName]: !isListOpen })}
        />
      )}
      {selectedPlace && (
        <PlaceCard
          place={selectedPlace}
          distance={origin.areaId === undefined ? origin.formatDistanceTo(selectedPlace) : undefined}
          onOpen={() => openPlace(selectedPlace)}
          onClose={clearSelection}
        />
      )}
      {isListOpen && places.length > 0 && <OriginPicker origin={origin} />}
    </>
  );

  return (
    <View
      style={[
        hasList ? styles.openPanel : styles.closedPanel,
        status.phase === 'ready' ? styles.belowStreetMap : styles.overCoastline,
        { backgroundColor: colors.background, borderColor: colors.border },
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasList ? (
        <FlashList
          // A new filter, origin or selection starts at the top, where the card is.
          key={[category, origin.areaId, selectedPlaces[0]?.id, selectedPlaces.length].join()}
          testID="map-place-list"
          data={sortedPlaces}
          keyExtractor={(place) => place.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: place }) => (
            <MapPlaceRow place={place} distance={origin.formatDistanceTo(place)} onPress={() => openPlace(place)} />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyStateView
              icon="search-off"
              title={t('common.noPlacesMatch')}
              action={{ label: t('map.showAllPlaces'), onPress: () => selection.selectCategory(undefined) }}
            />
          }
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {header}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  openPanel: { height: PANEL_HEIGHT },
  closedPanel: { maxHeight: PANEL_HEIGHT },
  belowStreetMap: { borderTopWidth: 1 },
  overCoastline: { borderTopLeftRadius: PANEL_OVERLAP, borderTopRightRadius: PANEL_OVERLAP, overflow: 'hidden' },
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  clusterHeader: { paddingBottom: spacing.xs },
});
