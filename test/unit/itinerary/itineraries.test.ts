import { filterItineraries } from '../../../src/lib/itinerary/itineraries';
import { fixtureGuide } from '../../support/fixtureGuide';

test.each([
  [240, 1],
  [241, 0],
])('a limit of 240 minutes over an itinerary of %i matches %i', (totalMinutes, expectedCount) => {
  expect(filterItineraries([{ ...fixtureGuide.itineraries[0], totalMinutes }], { maxMinutes: 240 })).toHaveLength(
    expectedCount,
  );
});
