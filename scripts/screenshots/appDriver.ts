import type { Locator, Page } from '@playwright/test';

import type { Conditions } from '../../dev/fakes/conditions';
import type { Plan } from '../../src/lib/plan/schema';
import { encodeRecord } from '../../src/lib/storage/recordFormat';

export type AppState = {
  conditions?: Partial<Conditions>;
  plans?: Plan[];
  /** Raw storage entries, by key. */
  storedItems?: Record<string, string>;
};

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'link';

/** Opens the browser preview on 1 July 2027, unless `conditions.fixedTime` is set, and waits for Home. */
export async function openApp(page: Page, { conditions, plans = [], storedItems }: AppState = {}): Promise<void> {
  const items = { ...Object.fromEntries(plans.map((plan) => [`plan:${plan.id}`, encodeRecord(plan)])), ...storedItems };
  const initialConditions = { isMenuHidden: true, fixedTime: '2027-07-01T10:00+03:00', ...conditions };
  // Without Metro's sockets, a source edit does not reload the page during a run.
  await page.routeWebSocket(/./, () => {});
  await page.addInitScript(
    (state) => {
      window.initialConditions = state.initialConditions;
      // A reload keeps what the app has stored since the first load.
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of Object.entries(state.items)) localStorage.setItem(key, value);
    },
    { items, initialConditions },
  );
  await page.goto('/', { timeout: 240_000 });
  await page.getByRole('tablist').waitFor({ timeout: 120_000 });
}

export async function setConditions(page: Page, changes: Partial<Conditions>): Promise<void> {
  await page.evaluate((conditions) => window.setConditions(conditions), changes);
}

/** Returns the first control whose accessible name equals the string or matches the pattern. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function tapControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await findControl(page, name, role).tap();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return tapControl(page, name, 'tab');
}

export async function enterText(page: Page, label: string | RegExp, text: string): Promise<void> {
  await page
    .getByRole('textbox', { name: label })
    .or(page.getByRole('searchbox', { name: label }))
    .first()
    .fill(text);
}

/** Drags one finger from the centre of `target` by `offset`, with real touch events. */
export async function dragByTouch(
  page: Page,
  target: Locator,
  offset: { x: number; y: number },
  holdMilliseconds = 0,
): Promise<void> {
  const STEP_COUNT = 20;
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number): { x: number; y: number }[] => [
    { x: box.x + box.width / 2 + offset.x * fraction, y: box.y + box.height / 2 + offset.y * fraction },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMilliseconds);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
    await page.waitForTimeout(25);
  }
  await page.waitForTimeout(holdMilliseconds);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
