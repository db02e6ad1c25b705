import { expect, type Page, test } from '@playwright/test';

import { dragByTouch, findControl, openApp, selectTab, tapControl } from '../../scripts/screenshots/appDriver';

async function openOfflineBeaches(page: Page) {
  await openApp(page, { conditions: { isOffline: true } });
  await selectTab(page, 'Map');
  await page.getByRole('button', { name: 'Beaches', exact: true }).last().tap();
}

test('a drag moves the coastline with the finger and selects nothing', async ({ page }) => {
  await openOfflineBeaches(page);
  const marker = page.getByTestId('coastline-map').getByRole('button').first();
  const name = await marker.getAttribute('aria-label');
  const boxBefore = await marker.boundingBox();
  await dragByTouch(page, marker, { x: 80, y: 0 });
  const boxAfter = await findControl(page, name).boundingBox();
  expect(boxAfter.x - boxBefore.x).toBeGreaterThan(50);
  await expect(findControl(page, 'Close')).toBeHidden();
});

test("the place card leaves the street map's bottom edge uncovered", async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Beaches');
  await tapControl(page, /^Bitez Beach/);
  await page.getByRole('button', { name: 'Show on map' }).last().tap();
  const closeBox = await findControl(page, 'Close').boundingBox();
  const mapBox = await page.getByTestId('street-map').boundingBox();
  expect(mapBox.y + mapBox.height).toBeLessThanOrEqual(closeBox.y);
});
