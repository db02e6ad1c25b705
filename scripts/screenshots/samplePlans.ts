import guide from '../../assets/guide/guide.json';
import { createGuideIndex } from '../../src/lib/guide/guideIndex';
import type { Guide } from '../../src/lib/guide/schema';
import { createEmptyPlan, createPlanFromItinerary } from '../../src/lib/plan/createPlan';
import { addStop } from '../../src/lib/plan/editPlan';
import type { Plan } from '../../src/lib/plan/schema';

const guideIndex = createGuideIndex(guide as Guide);
const CREATION_TIME = new Date('2027-06-30T08:00:00Z');

/** Returns a plan made from one of the built-in guide's itineraries. */
export function createItineraryPlan(itineraryId: string, overrides: Partial<Plan> = {}): Plan {
  const itinerary = guideIndex.itinerariesById.get(itineraryId)!;
  return { ...createPlanFromItinerary(itinerary, guideIndex, 'en', CREATION_TIME), ...overrides };
}

/** Returns a drive through the built-in guide's `placeIds`, with computed legs. */
export function createPlaceListPlan(placeIds: string[], overrides: Partial<Plan> = {}): Plan {
  let plan = { ...createEmptyPlan('Our day out', 'bodrum-town', CREATION_TIME), ...overrides };
  for (const placeId of placeIds) plan = addStop(plan, guideIndex.placesById.get(placeId)!, guideIndex);
  return plan;
}
