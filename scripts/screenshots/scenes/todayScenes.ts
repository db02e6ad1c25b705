import type { Page } from '@playwright/test';

import { updateStop } from '../../../src/lib/plan/editPlan';
import type { Plan } from '../../../src/lib/plan/schema';
import { setConditions, tapControl } from '../appDriver';
import { createItineraryPlan, createPlaceListPlan } from '../samplePlans';
import type { Scene } from '../scene';

const itineraryPlan = createItineraryPlan('ancient-halicarnassus', { date: '2027-07-10', returnTime: '13:30' });
const plan = updateStop(itineraryPlan, itineraryPlan.stops[2]!.id, { note: 'Tickets are at the side gate' });
const dinnerPlan = createPlaceListPlan(['limon-gumusluk'], {
  title: 'Sunset dinner',
  date: plan.date,
  startTime: '19:30',
});
const eveningPlan = createPlaceListPlan(['bodrum-windmills', 'myndos-gate', 'bitez-beach'], {
  date: plan.date,
  startTime: '16:45',
  returnTime: '21:00',
});

/** Returns a scene that starts on Home at `time` in Bodrum on the plans' date and taps each of `controlNames`. */
function createTodayScene(name: string, time: string, plans: Plan[], ...controlNames: (string | RegExp)[]): Scene {
  return {
    name,
    plans,
    conditions: { fixedTime: `${plan.date}T${time}+03:00` },
    async prepare(page) {
      for (const controlName of controlNames) await tapControl(page, controlName);
    },
  };
}

const TODAY_CARD = /^Today: /;
const DELAY_CONTROLS = ["I'm running late", /^\+45 min/];

export const todayScenes: Scene[] = [
  createTodayScene('today-card-before-start', '07:50', [plan]),
  createTodayScene('today-card-two-plans', '10:10', [plan, dinnerPlan]),
  { ...createTodayScene('today-card-delayed', '17:20', [eveningPlan], ...DELAY_CONTROLS), scrollOffset: 200 },
  createTodayScene('today-card-finished', '12:45', [plan]),
  createTodayScene('today-visiting', '10:10', [plan], TODAY_CARD),
  createTodayScene('today-last-visit', '12:10', [plan], TODAY_CARD),
  createTodayScene('today-travelling', '09:10', [plan], TODAY_CARD),
  createTodayScene('today-delay-sheet', '17:20', [eveningPlan], TODAY_CARD, "I'm running late"),
  createTodayScene('today-delayed', '17:20', [eveningPlan], TODAY_CARD, ...DELAY_CONTROLS),
  {
    ...createTodayScene('today-delayed-timeline', '17:20', [eveningPlan], TODAY_CARD, ...DELAY_CONTROLS),
    scrollOffset: 2000,
  },
  createTodayScene('today-finished', '15:00', [plan], TODAY_CARD),
  {
    ...createTodayScene('today-date-passed', '15:00', [plan]),
    async prepare(page: Page): Promise<void> {
      await tapControl(page, TODAY_CARD);
      await setConditions(page, { fixedTime: '2027-07-12T09:00+03:00' });
    },
  },
];
