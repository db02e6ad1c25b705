import type { Page } from '@playwright/test';

import { MAX_STOP_COUNT } from '../../../src/lib/guide/schema';
import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { enterText, selectTab, setConditions, tapControl } from '../appDriver';
import { createItineraryPlan, createPlaceListPlan } from '../samplePlans';
import type { Scene } from '../scene';

const sunsetPlan = createItineraryPlan('western-sunset', {
  title: 'Western sunset',
  date: '2027-07-10',
  updatedAt: '2027-06-30T09:00:00Z',
});
sunsetPlan.stops[1]!.note = 'Bring water shoes';
const savedPlans = [
  sunsetPlan,
  createItineraryPlan('ancient-halicarnassus'),
  createPlaceListPlan(['bitez-beach'], { updatedAt: '2027-06-01T09:00:00Z' }),
];
const fullPlan = createPlaceListPlan(Array(MAX_STOP_COUNT).fill('bitez-beach'), { title: 'Every beach' });

const openItineraries = (page: Page): Promise<void> => tapControl(page, /^Plan your day/);
const openPlans = (page: Page): Promise<void> => selectTab(page, 'Plans');

async function openItinerary(page: Page, title: RegExp): Promise<void> {
  await openItineraries(page);
  await tapControl(page, title);
}

/** Returns a scene that opens `plans[0]` in the editor and then taps each of `controlNames`. */
export function createEditorScene(scene: Scene, ...controlNames: (string | RegExp)[]): Scene {
  const plans = scene.plans ?? savedPlans;
  return {
    ...scene,
    plans,
    async prepare(page) {
      await openPlans(page);
      await tapControl(page, new RegExp(`^${plans[0]!.title}`));
      for (const name of controlNames) await tapControl(page, name);
      await scene.prepare?.(page);
    },
  };
}

export const planScenes: Scene[] = [
  { name: 'routes-list', prepare: openItineraries },
  {
    name: 'routes-no-match',
    async prepare(page) {
      await openItineraries(page);
      await tapControl(page, 'Half day');
      await tapControl(page, 'Drive');
    },
  },
  { name: 'routes-detail', prepare: (page) => openItinerary(page, /^From the windmills/) },
  { name: 'routes-detail-stops', scrollOffset: 520, prepare: (page) => openItinerary(page, /^Ancient Halicarnassus/) },
  { name: 'plans-empty', prepare: openPlans },
  { name: 'plans-list', plans: savedPlans, prepare: openPlans },
  {
    name: 'plans-recovery',
    plans: savedPlans,
    storedItems: { [`draft:${sunsetPlan.id}`]: encodeRecord(sunsetPlan), 'plan:damaged': '{' },
    prepare: openPlans,
  },
  { name: 'plans-load-failed', conditions: { isStorageLocked: true }, prepare: openPlans },
  {
    name: 'plans-add-to-plan',
    plans: [fullPlan, ...savedPlans],
    async prepare(page) {
      await openItinerary(page, /^Ancient Halicarnassus/);
      await tapControl(page, /^Myndos Gate/);
      await tapControl(page, 'Add to plan');
    },
  },
  {
    name: 'app-crash',
    conditions: { isMapCrashing: true },
    expectedError: 'Simulated render error',
    prepare: (page) => selectTab(page, 'Map'),
  },
  createEditorScene({ name: 'plans-deleted' }, 'More', 'Delete plan'),
  createEditorScene({ name: 'editor-top' }),
  createEditorScene({ name: 'editor-stops', scrollOffset: 560 }),
  createEditorScene({ name: 'editor-date' }, /^Date:/),
  createEditorScene({ name: 'editor-start-area' }, /^Start area:/),
  createEditorScene({ name: 'editor-leg' }, /^Travel to/),
  createEditorScene({ name: 'editor-stop-menu' }, /^Options for stop 1/),
  createEditorScene({ name: 'editor-menu' }, 'More'),
  createEditorScene({ name: 'editor-leave' }, /^Options for stop 1/, 'Remove stop', 'Back'),
  createEditorScene(
    { name: 'editor-add-stop', storedItems: { favourites: encodeRecord(['orak-island']) } },
    'Add stop',
  ),
  createEditorScene(
    { name: 'editor-add-stop-no-match', prepare: (page) => enterText(page, 'Search places', 'qqqq') },
    'Add stop',
  ),
  createEditorScene(
    {
      name: 'editor-note-too-long',
      scrollOffset: 620,
      async prepare(page) {
        await enterText(page, /^Note for stop 1/, 'Park below the hill and walk up. '.repeat(16));
        await tapControl(page, 'Save');
      },
    },
    /^Add a note to stop 1/,
  ),
  createEditorScene({
    name: 'editor-save-failed',
    async prepare(page) {
      await setConditions(page, { isStorageFull: true });
      await enterText(page, 'Plan title', 'Western sunset with the family');
      await tapControl(page, 'Save');
    },
  }),
  {
    name: 'editor-empty',
    async prepare(page) {
      await openPlans(page);
      await tapControl(page, 'New plan');
      await enterText(page, 'Plan title', '');
    },
  },
];
