import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Coordinates } from '../../lib/geo/coordinates';
import { CATEGORIES, type Category, type Place } from '../../lib/guide/schema';
import { contentColumn, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ChipRow } from '../../ui/ChipRow';
import { EmptyStateView } from '../../ui/EmptyStateView';
import { IconLabel } from '../../ui/IconLabel';
import { SearchField } from '../../ui/SearchField';
import { useSearchListProps } from '../../ui/useSearchListProps';
import { CategoryChip } from '../common/CategoryChip';
import { PlaceRow } from '../common/PlaceRow';
import { type CandidateRow, useStopCandidates } from './useStopCandidates';

type Props = { origin: Coordinates; plannedPlaceIds: readonly string[]; onSelect: (place: Place) => void };

export function StopCandidateList({ origin, plannedPlaceIds, onSelect }: Props): ReactElement {
  const { t, formatDistance } = useLocalization();
  const searchListProps = useSearchListProps();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category>();
  const rows = useStopCandidates(origin, plannedPlaceIds, query, category);

  function clearFilters(): void {
    setQuery('');
    setCategory(undefined);
  }

  function renderRow(row: CandidateRow): ReactElement {
    if ('headingKey' in row) {
      return (
        <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.heading}>
          {t(row.headingKey)}
        </AppText>
      );
    }
    const { place, distanceMeters } = row;
    return (
      <View style={styles.row}>
        <PlaceRow
          place={place}
          detail={`${t(`category.${place.category}`)} · ${formatDistance(distanceMeters)}`}
          onPress={() => onSelect(place)}
        >
          {place.isBoatOnly && <IconLabel icon="directions-boat" label={t('timeline.byBoat')} />}
          {plannedPlaceIds.includes(place.id) && (
            <IconLabel icon="check" color="verified" label={t('addStop.inPlan')} />
          )}
        </PlaceRow>
      </View>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('addStop.search')} query={query} onChange={setQuery} />
        <ChipRow>
          {CATEGORIES.map((value) => (
            <CategoryChip
              key={value}
              category={value}
              isSelected={value === category}
              onPress={() => setCategory(value === category ? undefined : value)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) => ('headingKey' in row ? row.headingKey : row.place.id)}
        getItemType={(row) => ('headingKey' in row ? 'heading' : 'place')}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        {...searchListProps}
        ListEmptyComponent={
          <EmptyStateView
            icon="search-off"
            title={t('common.noPlacesMatch')}
            action={{ label: t('itineraries.resetFilters'), onPress: clearFilters }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { ...contentColumn, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  heading: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
