import { createEmptyPlan } from '../../src/lib/plan/createPlan';
import { addStop } from '../../src/lib/plan/editPlan';
import type { Plan } from '../../src/lib/plan/schema';
import { fixtureGuideIndex } from './fixtureGuide';

/** Returns a walk from 09:00 through the fixture guide's `placeIds`, with computed legs. */
export function createFixturePlan(placeIds = ['castle', 'mausoleum', 'theatre'], overrides: Partial<Plan> = {}): Plan {
  let plan: Plan = {
    ...createEmptyPlan('Old town', 'bodrum-town', new Date('2027-07-01T08:00:00Z')),
    mode: 'walk',
    ...overrides,
  };
  for (const placeId of placeIds) plan = addStop(plan, fixtureGuideIndex.placesById.get(placeId)!, fixtureGuideIndex);
  return plan;
}
