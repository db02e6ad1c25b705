import type { Area, FacilityType, Place } from '../guide/schema';

export type PlaceFilters = {
  /** Undefined stands for all areas. */
  areaId?: string;
  /** A place must have all of these. */
  facilityTypes: readonly FacilityType[];
  includesUnverified: boolean;
};

export const NO_FILTERS: PlaceFilters = { facilityTypes: [], includesUnverified: false };

/** Returns the places that pass every filter, in their given order. */
export function filterPlaces(places: readonly Place[], filters: PlaceFilters): Place[] {
  const { areaId, facilityTypes, includesUnverified } = filters;
  return places.filter(
    (place) =>
      (areaId === undefined || place.areaId === areaId) &&
      facilityTypes.every((type) =>
        place.facilities.some((facility) => facility.type === type && (facility.verified || includesUnverified)),
      ),
  );
}

export function toggleFacilityFilter(filters: PlaceFilters, type: FacilityType): PlaceFilters {
  const facilityTypes = filters.facilityTypes.includes(type)
    ? filters.facilityTypes.filter((selectedType) => selectedType !== type)
    : [...filters.facilityTypes, type];
  return { ...filters, facilityTypes };
}

/** Returns the areas that hold at least one of `places`. */
export function findAreasWithPlaces(areas: readonly Area[], places: readonly Place[]): Area[] {
  const areaIds = new Set(places.map((place) => place.areaId));
  return areas.filter((area) => areaIds.has(area.id));
}
