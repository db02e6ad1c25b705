import { expect, test } from '@playwright/test';

import { ALL_SCENES } from './allScenes';
import { inspectScene } from './inspectScene';
import { VARIANTS } from './variants';

const variantNames = process.env.VARIANTS?.split(',');
const variants = VARIANTS.filter((variant) => variantNames?.includes(variant.name) ?? true);

for (const scene of ALL_SCENES) {
  test(scene.name, async ({ page }) => {
    const problems = await inspectScene(page, scene, variants, (variant) =>
      page.screenshot({ path: `screenshots/${scene.name}.${variant.name}.png` }),
    );
    expect(problems).toEqual([]);
  });
}
