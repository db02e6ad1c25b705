import type { ReactElement } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FULL_DAY_MINUTES, HALF_DAY_MINUTES, TRAVEL_MODES } from '../../lib/guide/schema';
import type { ItineraryFilters } from '../../lib/itinerary/itineraries';
import { ChipGroup } from '../../ui/ChipGroup';
import { ToggleChip } from '../../ui/ToggleChip';
import { AreaFilterChip } from '../common/AreaFilterChip';
import { MODE_ICONS } from '../common/icons';

const TIME_FILTERS = [
  { labelKey: 'itineraries.halfDay', maxMinutes: HALF_DAY_MINUTES },
  { labelKey: 'itineraries.fullDay', maxMinutes: FULL_DAY_MINUTES },
] as const;

type Props = { filters: ItineraryFilters; onChange: (filters: ItineraryFilters) => void };

export function ItineraryFilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useLocalization();
  const { areas, itineraries } = useGuideIndex().guide;
  const startAreas = areas.filter((area) => itineraries.some((itinerary) => itinerary.startAreaId === area.id));

  function toggleFilter<Name extends keyof ItineraryFilters>(name: Name, value: ItineraryFilters[Name]): void {
    onChange({ ...filters, [name]: filters[name] === value ? undefined : value });
  }

  return (
    <ChipGroup>
      {TIME_FILTERS.map(({ labelKey, maxMinutes }) => (
        <ToggleChip
          key={labelKey}
          label={t(labelKey)}
          isSelected={filters.maxMinutes === maxMinutes}
          onPress={() => toggleFilter('maxMinutes', maxMinutes)}
        />
      ))}
      {TRAVEL_MODES.map((mode) => (
        <ToggleChip
          key={mode}
          label={t(`modes.${mode}`)}
          icon={MODE_ICONS[mode]}
          isSelected={filters.mode === mode}
          onPress={() => toggleFilter('mode', mode)}
        />
      ))}
      <AreaFilterChip
        title={t('editor.startArea')}
        areas={startAreas}
        areaId={filters.startAreaId}
        onChange={(startAreaId) => onChange({ ...filters, startAreaId })}
      />
    </ChipGroup>
  );
}
