import { type ReactElement, useMemo } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { findListedFacilityTypes } from '../../lib/places/facilities';
import { findAreasWithPlaces, type PlaceFilters, toggleFacilityFilter } from '../../lib/places/filterPlaces';
import { ChipRow } from '../../ui/ChipRow';
import { ContentCard } from '../../ui/ContentCard';
import { SwitchRow } from '../../ui/SwitchRow';
import { ToggleChip } from '../../ui/ToggleChip';
import { AreaFilterChip } from '../common/AreaFilterChip';
import { FACILITY_ICONS } from './facilityIcons';

type Props = {
  /** The unfiltered places. Only their areas and facilities are offered. */
  places: readonly Place[];
  filters: PlaceFilters;
  onChange: (filters: PlaceFilters) => void;
};

export function PlaceFilterBar({ places, filters, onChange }: Props): ReactElement {
  const { t } = useLocalization();
  const { guide } = useGuideIndex();
  const areas = useMemo(() => findAreasWithPlaces(guide.areas, places), [guide, places]);
  const facilityTypes = useMemo(() => findListedFacilityTypes(places), [places]);
  return (
    <>
      <ChipRow>
        <AreaFilterChip
          title={t('common.area')}
          areas={areas}
          areaId={filters.areaId}
          onChange={(areaId) => onChange({ ...filters, areaId })}
        />
        {facilityTypes.map((type) => (
          <ToggleChip
            key={type}
            icon={FACILITY_ICONS[type]}
            label={t(`facilities.types.${type}`)}
            isSelected={filters.facilityTypes.includes(type)}
            onPress={() => onChange(toggleFacilityFilter(filters, type))}
          />
        ))}
      </ChipRow>
      {filters.facilityTypes.length > 0 && (
        <ContentCard>
          <SwitchRow
            label={t('placeList.includeUnverified')}
            isOn={filters.includesUnverified}
            onChange={(includesUnverified) => onChange({ ...filters, includesUnverified })}
          />
        </ContentCard>
      )}
    </>
  );
}
