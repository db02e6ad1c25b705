import type { Page } from '@playwright/test';

import { openApp } from './appDriver';
import { applyVariant } from './applyVariant';
import { findLayoutProblems } from './findLayoutProblems';
import type { Scene } from './scene';
import type { Variant } from './variants';

const SETTLE_MILLISECONDS = 450;
const MAX_AUDIT_ATTEMPT_COUNT = 5;

/** Reaches `scene`, shows it in each variant, and returns its layout faults and console errors. */
export async function inspectScene(
  page: Page,
  scene: Scene,
  variants: readonly Variant[],
  onVariant?: (variant: Variant) => Promise<unknown>,
): Promise<string[]> {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (scene.expectedError !== undefined && message.text().includes(scene.expectedError)) return;
    if (message.type() === 'error') problems.push(`Console error: ${message.text().slice(0, 300)}`);
  });
  if (!scene.hasLongTimeouts) await page.addInitScript(suspendLongTimeouts);
  await openApp(page, scene);
  await scene.prepare?.(page);

  const session = await page.context().newCDPSession(page);
  for (const variant of variants) {
    await applyVariant(page, session, variant);
    const layoutProblems = await auditSettledLayout(page, scene);
    problems.push(...layoutProblems.map((problem) => `${variant.name}: ${problem}`));
    await onVariant?.(variant);
  }
  return problems;
}

/** A fault counts only if it outlasts the animations that follow a change of variant. */
async function auditSettledLayout(page: Page, { scrollOffset }: Scene): Promise<string[]> {
  let problems: string[] = [];
  for (let attemptIndex = 0; attemptIndex < MAX_AUDIT_ATTEMPT_COUNT; attemptIndex += 1) {
    if (scrollOffset !== undefined) await page.evaluate(scrollScreen, scrollOffset);
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    problems = await page.evaluate(findLayoutProblems);
    if (problems.length === 0) break;
  }
  return problems;
}

/** Runs in the page. */
function suspendLongTimeouts(): void {
  const { setTimeout } = window;
  Object.assign(window, {
    setTimeout: (handler: () => void, delay = 0, ...parameters: unknown[]) =>
      setTimeout(handler, delay >= 5000 ? 3_600_000 : delay, ...parameters),
  });
}

/** Runs in the page. */
function scrollScreen(offset: number): void {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'))
      element.scrollTop = offset;
  }
}
