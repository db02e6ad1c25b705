import { expect, test } from '@playwright/test';

import { ALL_SCENES } from '../../scripts/screenshots/allScenes';
import { inspectScene } from '../../scripts/screenshots/inspectScene';
import { VARIANTS } from '../../scripts/screenshots/variants';

for (const scene of ALL_SCENES) {
  test(`${scene.name} has no layout fault or console error in any variant`, async ({ page }) => {
    expect(await inspectScene(page, scene, VARIANTS)).toEqual([]);
  });
}
