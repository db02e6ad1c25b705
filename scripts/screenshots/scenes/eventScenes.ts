import type { Page } from '@playwright/test';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { selectTab, tapControl } from '../appDriver';
import { createItineraryPlan } from '../samplePlans';
import type { Scene } from '../scene';

const FAVOURITE_PLACE_IDS = ['bitez-beach', 'bodrum-castle', 'gumusluk-harbour', 'mausoleum'];
const AFTER_LAST_EVENT = { fixedTime: '2031-07-01T10:00+03:00' };
const PAGE_END_OFFSET = 100_000;

const draft = createItineraryPlan('ancient-halicarnassus');
const todayPlan = createItineraryPlan('ancient-halicarnassus', { date: '2027-07-01' });

const openEvents = (page: Page): Promise<void> => selectTab(page, 'Events');

async function filterEvents(page: Page, filterLabel: string): Promise<void> {
  await openEvents(page);
  await tapControl(page, filterLabel);
}

export const eventScenes: Scene[] = [
  { name: 'home' },
  { name: 'home-weather-loading', conditions: { hostResponse: 'slow' } },
  { name: 'home-offline', conditions: { isOffline: true } },
  { name: 'home-draft', storedItems: { [`draft:${draft.id}`]: encodeRecord(draft) } },
  { name: 'home-today-and-draft', plans: [todayPlan], storedItems: { [`draft:${draft.id}`]: encodeRecord(draft) } },
  { name: 'home-scrolled', scrollOffset: 560 },
  {
    name: 'home-favourites',
    storedItems: { favourites: encodeRecord(FAVOURITE_PLACE_IDS) },
    scrollOffset: PAGE_END_OFFSET,
  },
  { name: 'home-no-events', conditions: AFTER_LAST_EVENT, scrollOffset: PAGE_END_OFFSET },
  { name: 'home-language', prepare: (page) => tapControl(page, 'Language') },
  { name: 'events', prepare: openEvents },
  {
    name: 'events-running',
    conditions: { fixedTime: '2027-05-18T10:00+03:00' },
    prepare: (page) => filterEvents(page, 'Holidays'),
  },
  { name: 'events-undated', prepare: (page) => filterEvents(page, 'Festivals'), scrollOffset: 300 },
  { name: 'events-empty', conditions: AFTER_LAST_EVENT, prepare: openEvents },
  { name: 'practical-seasons', prepare: (page) => tapControl(page, /^Seasons/) },
  { name: 'practical-transport', prepare: (page) => tapControl(page, /^Getting around/) },
  {
    name: 'practical-emergency',
    async prepare(page: Page): Promise<void> {
      await tapControl(page, /^Emergencies/);
      await tapControl(page, /more source/);
    },
  },
];
