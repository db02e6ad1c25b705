import { type ReactElement, useState } from 'react';

import { ItineraryCard } from '../features/itineraries/ItineraryCard';
import { ItineraryFilterChips } from '../features/itineraries/ItineraryFilterChips';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import { filterItineraries, type ItineraryFilters } from '../lib/itinerary/itineraries';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function ItineraryListScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [filters, setFilters] = useState<ItineraryFilters>({});
  const itineraries = filterItineraries(useGuideIndex().guide.itineraries, filters);
  return (
    <ScreenLayout hasBackButton>
      <ScreenScrollView>
        <AppText variant="title" role="heading">
          {t('itineraries.title')}
        </AppText>
        <ItineraryFilterChips filters={filters} onChange={setFilters} />
        {itineraries.map((itinerary) => (
          <ItineraryCard
            key={itinerary.id}
            itinerary={itinerary}
            onPress={() => navigation.navigate('ItineraryDetail', { itineraryId: itinerary.id })}
          />
        ))}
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
