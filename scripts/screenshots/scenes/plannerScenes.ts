import { createItineraryPlan, createPlaceListPlan } from '../samplePlans';
import type { Scene } from '../scene';
import { createEditorScene } from './planScenes';

const zigzagPlan = createPlaceListPlan(
  ['bodrum-harbour', 'yalikavak-marina', 'bitez-beach', 'gumusluk-beach', 'bodrum-castle'],
  { date: '2027-07-13', startTime: '12:00' },
);
const mondayPlan = createPlaceListPlan(['zeki-muren-museum', 'bitez-beach'], {
  date: '2027-08-30',
  startTime: '17:00',
  mode: 'walk',
  returnTime: '21:00',
});
const boatPlan = createPlaceListPlan(['bodrum-harbour', 'orak-island'], { startTime: '22:00' });

export const plannerScenes: Scene[] = [
  createEditorScene({ name: 'planner-checks', plans: [mondayPlan], scrollOffset: 480 }),
  createEditorScene({
    name: 'planner-back-by',
    plans: [createItineraryPlan('ancient-halicarnassus', { returnTime: '14:00' })],
    scrollOffset: 5000,
  }),
  createEditorScene({ name: 'planner-boat-past-midnight', plans: [boatPlan], scrollOffset: 260 }),
  createEditorScene({ name: 'planner-best-order', plans: [zigzagPlan] }, 'Best order'),
  createEditorScene({ name: 'planner-best-order-applied', plans: [zigzagPlan] }, 'Best order', 'Use this order'),
];
