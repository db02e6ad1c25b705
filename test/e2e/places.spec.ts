import { expect, test } from '@playwright/test';

import { enterText, findControl, openApp, tapControl } from '../../scripts/screenshots/appDriver';

test("the category's search field keeps its focus while the list empties and refills", async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Beaches');
  await page.getByRole('searchbox', { name: 'Search this list' }).tap();

  await page.keyboard.type('bitez qq');
  await expect(page.getByText('No places match')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');

  await expect(findControl(page, /^Bitez Beach/)).toBeVisible();
});

test('a new query shows its best result although the list was scrolled', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Search the guide');
  await enterText(page, 'Place, area or category', 'beach');
  await findControl(page, /Beach/).hover();
  await page.mouse.wheel(0, 800);
  await expect(page.getByText(/^\d+ places$/)).not.toBeInViewport();

  await enterText(page, 'Place, area or category', 'bodrum');

  await expect(page.getByText(/^\d+ places$/)).toBeInViewport();
});
