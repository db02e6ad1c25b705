import type { Page } from '@playwright/test';

import { updateStop } from '../../../src/lib/plan/editPlan';
import { createPlanLink } from '../../../src/lib/share/planLink';
import { enterText, selectTab, setConditions, tapControl } from '../appDriver';
import { createItineraryPlan, createPlaceListPlan } from '../samplePlans';
import type { Scene } from '../scene';
import { createEditorScene } from './planScenes';

const itineraryPlan = createItineraryPlan('ancient-halicarnassus', { date: '2027-07-10', returnTime: '13:30' });
const plan = updateStop(itineraryPlan, itineraryPlan.stops[2]!.id, { note: 'Tickets are at the side gate' });
const { url } = createPlanLink(plan);

const longNotesPlan = { ...plan, stops: plan.stops.map((stop) => ({ ...stop, note: '带上水和帽子。'.repeat(70) })) };
const fullPlan = createPlaceListPlan(Array(5).fill(['bodrum-castle', 'mausoleum', 'myndos-gate']).flat());
const unknownPlacePlan = {
  ...plan,
  stops: plan.stops.map((stop, index) => (index === 0 ? { ...stop, placeId: 'added-later' } : stop)),
};

async function openImport(page: Page): Promise<void> {
  await selectTab(page, 'Plans');
  await tapControl(page, 'Import');
}

async function importText(page: Page, text: string): Promise<void> {
  await openImport(page);
  await enterText(page, 'Message or link', text);
  await tapControl(page, 'Preview');
}

export const shareScenes: Scene[] = [
  createEditorScene({ name: 'share-sheet', plans: [plan] }, 'Share'),
  createEditorScene({ name: 'share-sheet-message', plans: [plan], scrollOffset: 2000 }, 'Share'),
  createEditorScene({ name: 'share-sheet-long-notes', plans: [longNotesPlan] }, 'Share'),
  createEditorScene({ name: 'share-sheet-without-qr-code', plans: [fullPlan] }, 'Share'),
  createEditorScene({ name: 'share-link-copied', plans: [plan] }, 'Share', 'Copy link'),
  createEditorScene({ name: 'share-export-undated', plans: [{ ...plan, date: undefined }] }, 'More'),
  { name: 'share-import', prepare: openImport },
  { name: 'share-import-error', prepare: (page) => importText(page, `See you at nine!\n${url.slice(0, 160)}`) },
  { name: 'share-preview', prepare: (page) => importText(page, url) },
  { name: 'share-preview-unknown-place', prepare: (page) => importText(page, createPlanLink(unknownPlacePlan).url) },
  {
    name: 'share-preview-save-failed',
    async prepare(page: Page): Promise<void> {
      await importText(page, url);
      await setConditions(page, { isStorageFull: true });
      await tapControl(page, 'Save copy');
    },
  },
  {
    name: 'share-link-unreadable',
    async prepare(page: Page): Promise<void> {
      await page.goto('/plan#WzEs');
      await page.getByText("This plan link can't be read").waitFor({ timeout: 120_000 });
    },
  },
];
