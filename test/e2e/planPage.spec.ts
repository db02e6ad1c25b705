import { expect, test } from '@playwright/test';

import { createPlanLink } from '../../src/lib/share/planLink';
import { createFixturePlan } from '../support/fixturePlan';

const BASE_URL = 'https://share.test';
const plan = createFixturePlan();
const { url } = createPlanLink(plan, { baseUrl: BASE_URL });

// Every request is answered with the page, so nothing leaves the browser.
test.beforeEach(({ page }) => page.route('**/*', (route) => route.fulfill({ path: 'hosting/plan/index.html' })));

test('the button opens the same plan through the app scheme', async ({ page }) => {
  await page.goto(url);
  await expect(page.getByRole('link', { name: 'Open in Meltem' })).toHaveAttribute('href', createPlanLink(plan).url);
});

test('the only request is for the page, without the plan', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(url, { waitUntil: 'networkidle' });
  expect(requestUrls).toEqual([`${BASE_URL}/plan`]);
});

test('a fragment that is not a payload has no button', async ({ page }) => {
  await page.goto(`${BASE_URL}/plan#<b>text</b>`);
  await expect(page.getByRole('heading')).toHaveText("This plan link can't be read");
  await expect(page.getByRole('link')).toHaveCount(0);
});

for (const [locale, expectedLabel] of [
  ['de-AT', 'In Meltem öffnen'],
  ['tr-TR', "Meltem'de aç"],
  ['ru-RU', 'Открыть в Meltem'],
  ['zh-CN', '在 Meltem 中打开'],
  ['fr-FR', 'Open in Meltem'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the button reads "${expectedLabel}"`, async ({ page }) => {
      await page.goto(url);
      await expect(page.getByRole('link')).toHaveText(expectedLabel);
    });
  });
}
