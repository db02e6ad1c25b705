import { readFile } from 'node:fs/promises';

import { type Browser, expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { enterText, findControl, openApp, selectTab, tapControl } from '../../scripts/screenshots/appDriver';
import { createItineraryPlan } from '../../scripts/screenshots/samplePlans';
import { updateStop } from '../../src/lib/plan/editPlan';
import type { Plan } from '../../src/lib/plan/schema';
import { createPlanLink, fitsQrCode } from '../../src/lib/share/planLink';

const plan = createItineraryPlan('ancient-halicarnassus', { title: 'Meer & Burg <3', date: '2027-07-10' });

const setFirstNote = (note: string) => updateStop(plan, plan.stops[0].id, { note });
const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function openEditor(page: Page, savedPlan: Plan) {
  await openApp(page, { plans: [savedPlan] });
  await selectTab(page, 'Plans');
  await tapControl(page, /^Meer & Burg/);
}

async function decodeQrCode(image: Buffer) {
  // Without `wasmBinary` the library downloads it.
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const [barcode] = await readBarcodes(image, { formats: ['QRCode'], tryInvert: false });
  return barcode?.text;
}

/** Opens the app in a profile that shares no storage with the test's page. */
async function openSecondDevice(browser: Browser) {
  const context = await browser.newContext({ timezoneId: 'Asia/Shanghai' });
  const page = await context.newPage();
  await openApp(page);
  return page;
}

test('check 10: a shared message is imported on a second device and survives a restart', async ({ page, browser }) => {
  await openEditor(page, setFirstNote('</script>\nBring water'));
  await tapControl(page, 'Share');
  await page.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).tap();
  await expect.poll(() => readClipboard(page)).toContain('meltem://plan/');
  const message = await readClipboard(page);

  const recipientPage = await openSecondDevice(browser);
  await selectTab(recipientPage, 'Plans');
  await tapControl(recipientPage, 'Import');
  await enterText(recipientPage, 'Message or link', message);
  await tapControl(recipientPage, 'Preview');
  await expect(recipientPage.getByText('Sat 10 Jul 2027', { exact: true })).toBeVisible();
  await expect(recipientPage.getByText('</script> Bring water', { exact: true })).toBeVisible();
  await tapControl(recipientPage, 'Save copy');
  await expect(recipientPage.getByText('Copy saved to your plans')).toBeVisible();

  await recipientPage.reload();
  await selectTab(recipientPage, 'Plans');
  await expect(findControl(recipientPage, /^Meer & Burg <3/)).toBeVisible();
  await recipientPage.context().close();
});

test('an https link opens the preview on a cold start', async ({ page, baseURL }) => {
  await openApp(page);
  await page.goto(createPlanLink(plan, { baseUrl: baseURL }).url);
  await expect(page.getByRole('heading', { name: plan.title })).toBeVisible({ timeout: 120_000 });
});

test.describe('on a 320 pt screen in the dark theme', () => {
  test.use({ viewport: { width: 320, height: 640 }, deviceScaleFactor: 2, colorScheme: 'dark' });

  test('an independent reader decodes a blurred picture of the densest QR code', async ({ page }) => {
    let densePlan = setFirstNote('a'.repeat(500));
    const extendNote = (source: Plan) => updateStop(source, source.stops[1].id, { note: `${source.stops[1].note}b` });
    while (fitsQrCode(createPlanLink(extendNote(densePlan)).url)) densePlan = extendNote(densePlan);

    await openEditor(page, densePlan);
    await tapControl(page, 'Share');
    const screenshot = await page.getByRole('img', { name: 'QR code of the plan link' }).screenshot();
    // About 3 pixels a module, tilted and out of focus, as a hand-held camera sees it.
    const cameraFrame = await sharp(screenshot)
      .resize(420)
      .rotate(7, { background: '#15263a' })
      .blur(0.7)
      .jpeg()
      .toBuffer();
    expect(await decodeQrCode(cameraFrame)).toBe(createPlanLink(densePlan).url);
  });
});

test('the calendar export reaches the share sheet', async ({ page }) => {
  await openEditor(page, plan);
  await tapControl(page, 'More');
  const downloadEvent = page.waitForEvent('download');
  await tapControl(page, /^Export to calendar/);
  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain('DTSTART:20270710T054500Z');
});
