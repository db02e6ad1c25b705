import {
  filterPlaces,
  findAreasWithPlaces,
  NO_FILTERS,
  toggleFacilityFilter,
} from '../../../src/lib/places/filterPlaces';
import { createFixturePlace, fixtureGuide } from '../../support/fixtureGuide';

const shade = { type: 'shade', verified: true, sourceId: 'survey' } as const;
const shadeOnly = createFixturePlace({ id: 'shade-only', facilities: [shade] });
const bothVerified = createFixturePlace({ id: 'both', facilities: [shade, { ...shade, type: 'parking' }] });
const parkingUnverified = createFixturePlace({
  id: 'parking-unverified',
  areaId: 'bitez',
  facilities: [shade, { type: 'parking', verified: false }],
});
const places = [shadeOnly, bothVerified, parkingUnverified];

test('no filter keeps every place in order', () => {
  expect(filterPlaces(places, NO_FILTERS)).toEqual(places);
});

test('a place needs every selected facility, verified', () => {
  expect(filterPlaces(places, { ...NO_FILTERS, facilityTypes: ['shade', 'parking'] })).toEqual([bothVerified]);
});

test('includesUnverified admits an unverified facility but not an unlisted one', () => {
  const filters = { facilityTypes: ['parking'], includesUnverified: true };
  expect(filterPlaces(places, filters)).toEqual([bothVerified, parkingUnverified]);
});

test('the area and facility filters combine', () => {
  expect(filterPlaces(places, { ...NO_FILTERS, areaId: 'bitez', facilityTypes: ['parking'] })).toEqual([]);
});

test('toggling a selected facility removes only that one', () => {
  const filters = toggleFacilityFilter({ ...NO_FILTERS, facilityTypes: ['shade', 'parking'] }, 'shade');
  expect(filters.facilityTypes).toEqual(['parking']);
});

test('an area without a place is not offered', () => {
  expect(findAreasWithPlaces(fixtureGuide.areas, [parkingUnverified]).map((area) => area.id)).toEqual(['bitez']);
});
