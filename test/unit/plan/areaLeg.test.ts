import { createGuideIndex } from '../../../src/lib/guide/guideIndex';
import { estimateLeg } from '../../../src/lib/plan/estimateLeg';
import { estimateAreaLeg } from '../../../src/lib/plan/timeline';
import { fixtureGuide } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

const townCentre = fixtureGuide.areas[0];
const getPlace = (placeId) => fixtureGuide.places.find((place) => place.id === placeId)!;

/** Estimates the leg from the town centre to the beach, in a guide with a walk of 120 minutes from `placeId` to it. */
function estimateBeachLeg(placeId, mode = 'walk') {
  const stops = [
    { placeId, visitMinutes: 30, travelSource: 'estimate' },
    {
      placeId: 'bitez-beach',
      visitMinutes: 30,
      travelMinutesFromPrev: 120,
      travelMeters: 7000,
      travelSource: 'bundled',
    },
  ];
  const guideIndex = createGuideIndex({ ...fixtureGuide, itineraries: [{ ...fixtureGuide.itineraries[0], stops }] });
  const plan = createFixturePlan(['bitez-beach'], { mode });
  return estimateAreaLeg(plan, plan.stops[0], guideIndex);
}

test('a bundled leg from a place on the way replaces that part of the estimate', () => {
  const approach = estimateLeg(townCentre, getPlace('mausoleum'), 'walk');
  expect(estimateBeachLeg('mausoleum')).toEqual({
    travelMinutes: approach.travelMinutes + 120,
    travelMeters: approach.travelMeters + 7000,
  });
});

test('a bundled leg from a place that is a detour is ignored', () => {
  expect(estimateBeachLeg('castle')).toEqual(estimateLeg(townCentre, getPlace('bitez-beach'), 'walk'));
});

test('a bundled leg of the other mode is ignored', () => {
  expect(estimateBeachLeg('mausoleum', 'drive')).toEqual(estimateLeg(townCentre, getPlace('bitez-beach'), 'drive'));
});
