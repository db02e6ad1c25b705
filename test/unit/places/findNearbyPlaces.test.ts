import { findNearbyPlaces } from '../../../src/lib/places/findNearbyPlaces';
import { createFixturePlace } from '../../support/fixtureGuide';

const METERS_PER_DEGREE_LATITUDE = 111_195;
const origin = createFixturePlace({ id: 'origin' });

function findNearbyMeters(distancesMeters: number[]) {
  const places = distancesMeters.map((meters) =>
    createFixturePlace({ id: `north-${meters}`, lat: origin.lat + meters / METERS_PER_DEGREE_LATITUDE }),
  );
  return findNearbyPlaces(origin, [origin, ...places]).map(({ meters }) => Math.round(meters));
}

test('returns the four nearest places, nearest first', () => {
  expect(findNearbyMeters([500, 100, 400, 200, 300])).toEqual([100, 200, 300, 400]);
});

test('omits places beyond 3 km', () => {
  expect(findNearbyMeters([2990, 3010])).toEqual([2990]);
});

test('keeps another place at the same position', () => {
  expect(findNearbyMeters([0])).toEqual([0]);
});
