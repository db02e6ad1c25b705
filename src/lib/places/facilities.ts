import { type Facility, FACILITY_TYPES, type FacilityType, type Place } from '../guide/schema';

/** Returns the types that at least one of `places` lists, verified or not. */
export function findListedFacilityTypes(places: readonly Place[]): FacilityType[] {
  const listedTypes = new Set(places.flatMap((place) => place.facilities.map((facility) => facility.type)));
  return FACILITY_TYPES.filter((type) => listedTypes.has(type));
}

export function sortVerifiedFirst(facilities: readonly Facility[]): Facility[] {
  return [...facilities].sort((first, second) => Number(second.verified) - Number(first.verified));
}
