import type { Page } from '@playwright/test';

import { encodeRecord } from '../../../src/lib/storage/recordFormat';
import { enterText, tapControl } from '../appDriver';
import type { Scene } from '../scene';

function openBeaches(page: Page): Promise<void> {
  return tapControl(page, 'Beaches');
}

function openSearch(page: Page): Promise<void> {
  return tapControl(page, 'Search the guide');
}

async function searchFor(page: Page, query: string): Promise<void> {
  await openSearch(page);
  await enterText(page, 'Place, area or category', query);
}

/** Opens the place called `name` and then taps `controlNames` in order. */
async function openPlace(page: Page, name: string, ...controlNames: (string | RegExp)[]): Promise<void> {
  await searchFor(page, name);
  await tapControl(page, new RegExp(`^${name}`));
  for (const controlName of controlNames) await tapControl(page, controlName);
}

/** Runs in the page. */
function rejectExternalUrls(): void {
  window.open = () => {
    throw new Error('No app handles the URL');
  };
}

const storedItems = { favourites: encodeRecord(['bitez-beach', 'bodrum-castle']) };
const offline = { isOffline: true };

export const exploreScenes: Scene[] = [
  { name: 'explore-category', storedItems, prepare: openBeaches },
  { name: 'explore-category-scrolled', scrollOffset: 500, prepare: (page) => tapControl(page, 'Ancient sites') },
  {
    name: 'explore-category-areas',
    async prepare(page: Page): Promise<void> {
      await openBeaches(page);
      await tapControl(page, 'Area: All areas');
    },
  },
  {
    name: 'explore-category-no-verified-match',
    async prepare(page: Page): Promise<void> {
      await openBeaches(page);
      await tapControl(page, 'Showers');
    },
  },
  {
    name: 'explore-category-unverified-included',
    async prepare(page: Page): Promise<void> {
      await openBeaches(page);
      await tapControl(page, 'Showers');
      await tapControl(page, 'Include unverified', 'switch');
    },
  },
  { name: 'explore-search-blank', prepare: openSearch },
  { name: 'explore-search-favourites', storedItems, prepare: openSearch },
  { name: 'explore-search-results', prepare: (page) => searchFor(page, 'gumusluk') },
  { name: 'explore-search-no-match', prepare: (page) => searchFor(page, 'ski lift') },
  { name: 'explore-place', storedItems, prepare: (page) => openPlace(page, 'Bitez Beach') },
  { name: 'explore-place-facilities', scrollOffset: 560, prepare: (page) => openPlace(page, 'Bitez Beach') },
  {
    name: 'explore-place-facility-sources',
    scrollOffset: 860,
    prepare: (page) => openPlace(page, 'Bitez Beach', /more sources$/),
  },
  { name: 'explore-place-guidance', scrollOffset: 1100, prepare: (page) => openPlace(page, 'Bitez Beach') },
  { name: 'explore-place-visit', scrollOffset: 480, prepare: (page) => openPlace(page, 'Orfoz') },
  {
    name: 'explore-place-nearby-and-sources',
    scrollOffset: 10_000,
    prepare: (page) => openPlace(page, 'Orfoz', /more sources$/),
  },
  { name: 'explore-place-boat-only', prepare: (page) => openPlace(page, 'Orak Island') },
  { name: 'explore-directions-boat-only', prepare: (page) => openPlace(page, 'Orak Island', 'Directions') },
  {
    name: 'explore-directions-offline',
    conditions: offline,
    prepare: (page) => openPlace(page, 'Bodrum Castle', 'Directions'),
  },
  {
    name: 'explore-directions-copied',
    conditions: offline,
    async prepare(page: Page): Promise<void> {
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await openPlace(page, 'Bodrum Castle', 'Directions', /^Copy coordinates/);
    },
  },
  {
    name: 'explore-directions-no-maps-app',
    async prepare(page: Page): Promise<void> {
      await page.evaluate(rejectExternalUrls);
      await openPlace(page, 'Bodrum Castle', 'Directions');
    },
  },
  { name: 'explore-driver-card', prepare: (page) => openPlace(page, 'Bodrum Castle', 'Show to driver') },
  {
    name: 'explore-driver-card-long-word',
    prepare: (page) => openPlace(page, 'Yalıkavak Windmills', 'Show to driver'),
  },
];
