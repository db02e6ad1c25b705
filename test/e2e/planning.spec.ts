import { expect, type Page, test } from '@playwright/test';

import { dragByTouch, findControl, openApp, selectTab, tapControl } from '../../scripts/screenshots/appDriver';
import { createPlaceListPlan } from '../../scripts/screenshots/samplePlans';

const plan = createPlaceListPlan(['bodrum-castle', 'bitez-beach', 'camel-beach']);

async function openPlan(page: Page) {
  await selectTab(page, 'Plans');
  await tapControl(page, /^Our day out/);
}

test('a route is picked, edited, saved and found again after a restart, offline', async ({ page }) => {
  await openApp(page, { conditions: { isOffline: true } });
  await tapControl(page, /^Plan your day/);
  await tapControl(page, /^Ancient Halicarnassus/);
  await tapControl(page, 'Use this plan');
  await page.getByLabel('Plan title').fill('Our day out');
  await tapControl(page, /^Add a note to stop 1/);
  await page.keyboard.type('Tickets first');
  await tapControl(page, 'Save');
  await expect(page.getByText('Plan saved')).toBeVisible();
  await page.reload();
  await openPlan(page);
  await expect(page.getByLabel(/^Note for stop 1/)).toHaveValue('Tickets first');
});

test('check 4: stop 3 dragged to position 1 by touch stays there after a restart', async ({ page }) => {
  await openApp(page, { plans: [plan] });
  await openPlan(page);
  await findControl(page, 'Recalculate travel').scrollIntoViewIfNeeded();
  const firstHandleBox = await page.getByTestId('drag-handle-1').boundingBox();
  const thirdHandleBox = await page.getByTestId('drag-handle-3').boundingBox();
  await dragByTouch(
    page,
    page.getByTestId('drag-handle-3'),
    { x: 0, y: firstHandleBox!.y - thirdHandleBox!.y - 30 },
    400,
  );
  await expect(findControl(page, 'Options for stop 1, Camel Beach')).toBeVisible();
  await tapControl(page, 'Save');
  await expect(page.getByText('Plan saved')).toBeVisible();
  await page.reload();
  await selectTab(page, 'Plans');
  await expect(page.getByText(/^Camel Beach · Bodrum Castle.* · Bitez Beach$/)).toBeVisible();
});

test('check 9: a plan swiped away by touch returns with Undo', async ({ page }) => {
  await openApp(page, { plans: [plan] });
  await selectTab(page, 'Plans');
  // The finger rests before it lifts, because Chromium sends no click for a tap that follows a fling.
  await dragByTouch(page, findControl(page, /^Our day out/), { x: -180, y: 0 }, 200);
  await expect(page.getByText('No plans yet')).toBeVisible();
  await tapControl(page, 'Undo');
  await expect(findControl(page, /^Our day out/)).toBeVisible();
});

test("a toast does not cover a sheet's buttons", async ({ page }) => {
  await openApp(page, { plans: [plan] });
  await openPlan(page);
  await tapControl(page, /^Options for stop 1/);
  await tapControl(page, 'Remove stop');
  await tapControl(page, 'Back');
  await findControl(page, 'Discard changes').tap({ trial: true });
  const toastBox = await page.getByRole('alert').boundingBox();
  const sheetTitleBox = await page.getByRole('heading', { name: 'Save this plan?' }).boundingBox();
  expect(toastBox!.y + toastBox!.height).toBeLessThan(sheetTitleBox!.y);
});

test('an added stop scrolls into view', async ({ page }) => {
  await openApp(page, { plans: [plan] });
  await openPlan(page);
  await tapControl(page, 'Add stop');
  await tapControl(page, /^Yahşi Beach/);
  await expect(findControl(page, /^Options for stop 4/)).toBeInViewport({ ratio: 1 });
});
