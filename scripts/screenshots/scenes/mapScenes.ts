import type { Page } from '@playwright/test';

import { selectTab, tapControl } from '../appDriver';
import type { Scene } from '../scene';

const OFFLINE = { isOffline: true };
const CAMERA_MOVE_MILLISECONDS = 700;

/** Opens the Map tab and taps each control, waiting for the camera after each. */
function openMap(...controlNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await selectTab(page, 'Map');
    for (const controlName of controlNames) {
      await page.getByRole('button', { name: controlName, exact: true }).last().tap();
      await page.waitForTimeout(CAMERA_MOVE_MILLISECONDS);
    }
  };
}

async function chooseOrigin(page: Page): Promise<void> {
  await openMap()(page);
  await tapControl(page, /^Nearest first/);
}

export const mapScenes: Scene[] = [
  { name: 'map-online', prepare: openMap() },
  { name: 'map-online-place', prepare: openMap('Beaches', 'Torba Beach') },
  { name: 'map-online-list', prepare: openMap('Show my location', 'Show list') },
  { name: 'map-loading', conditions: { hostResponse: 'slow' }, prepare: openMap() },
  { name: 'map-offline', conditions: OFFLINE, prepare: openMap() },
  { name: 'map-offline-category', conditions: OFFLINE, prepare: openMap('Beaches') },
  { name: 'map-offline-place', conditions: OFFLINE, prepare: openMap('Beaches', 'Torba Beach') },
  { name: 'map-offline-cluster', conditions: OFFLINE, prepare: openMap(/ \+[3-9]\d$/, / \+[1-9]\d$/, / \+[5-9]$/) },
  {
    name: 'map-offline-list-closed',
    conditions: OFFLINE,
    prepare: openMap('Hide list', 'Zoom in', 'Show my location'),
  },
  { name: 'map-origin-sheet', conditions: OFFLINE, prepare: chooseOrigin },
  {
    name: 'map-location-denied',
    conditions: { ...OFFLINE, locationResponse: 'denied' },
    prepare: openMap('Show my location'),
  },
];
