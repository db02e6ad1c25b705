import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItineraryCard } from '../features/itineraries/ItineraryCard';
import { ItineraryFilterChips } from '../features/itineraries/ItineraryFilterChips';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import { filterItineraries, type ItineraryFilters } from '../lib/itinerary/itineraries';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { spacing } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** The window width, at the default text size, from which two cards fit a row. */
const TWO_COLUMN_MIN_WIDTH = 640;

export function ItineraryListScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [filters, setFilters] = useState<ItineraryFilters>({});
  const itineraries = filterItineraries(useGuideIndex().guide.itineraries, filters);
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= TWO_COLUMN_MIN_WIDTH ? '50%' : '100%';
  return (
    <ScreenLayout hasBackButton>
      <ScreenScrollView>
        <AppText variant="title" role="heading">
          {t('itineraries.title')}
        </AppText>
        <ItineraryFilterChips filters={filters} onChange={setFilters} />
        <View style={styles.grid}>
          {itineraries.map((itinerary) => (
            <View key={itinerary.id} style={[styles.cell, { width: cellWidth }]}>
              <ItineraryCard
                itinerary={itinerary}
                onPress={() => navigation.navigate('ItineraryDetail', { itineraryId: itinerary.id })}
              />
            </View>
          ))}
        </View>
        {itineraries.length === 0 && (
          <EmptyStateView
            icon="filter-alt-off"
            title={t('itineraries.noMatch')}
            message={t('itineraries.noMatchHint')}
            action={{ label: t('itineraries.resetFilters'), onPress: () => setFilters({}) }}
          />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
