import { createGuideIndex } from '../../../src/lib/guide/guideIndex';
import { setManualLeg } from '../../../src/lib/plan/editPlan';
import { matchPlanToGuide } from '../../../src/lib/share/matchPlanToGuide';
import { fixtureGuide } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

const plan = createFixturePlan(['marina', 'theatre']);

/** Returns the second stop of `sentPlan` for a recipient whose guide has `placeChanges` for that stop's place. */
function matchSecondStop(sentPlan, placeChanges) {
  const { placeId } = sentPlan.stops[1];
  const places = fixtureGuide.places.map((place) => (place.id === placeId ? { ...place, ...placeChanges } : place));
  return matchPlanToGuide(sentPlan, createGuideIndex({ ...fixtureGuide, places })).stops[1];
}

test("a listed place takes the recipient's name and position", () => {
  const placeChanges = { name: { en: 'Antique Theatre', tr: 'Antik Tiyatro' }, lat: 37.05, lon: 27.41 };
  expect(matchSecondStop(plan, placeChanges).placeSnapshot).toEqual(placeChanges);
});

test("a moved place keeps the sender's leg", () => {
  expect(matchSecondStop(plan, { lat: 37.1 }).travelMinutesFromPrev).toBe(plan.stops[1].travelMinutesFromPrev);
});

test('an unlisted place keeps its snapshot', () => {
  expect(matchSecondStop(plan, { id: 'renamed' })).toEqual(plan.stops[1]);
});

test('a place that is boat-only for the recipient loses its land estimate', () => {
  expect(matchSecondStop(plan, { isBoatOnly: true }).travelMinutesFromPrev).toBeUndefined();
});

test('a place that is boat-only for the sender gains a land estimate', () => {
  const boatPlan = createFixturePlan(['marina', 'orak-island']);
  expect(matchSecondStop(boatPlan, { isBoatOnly: false }).travelMinutesFromPrev).toBeGreaterThan(0);
});

test('minutes that the sender entered are kept', () => {
  const manualPlan = setManualLeg(plan, plan.stops[1].id, 40);
  expect(matchSecondStop(manualPlan, { isBoatOnly: true }).travelMinutesFromPrev).toBe(40);
});
