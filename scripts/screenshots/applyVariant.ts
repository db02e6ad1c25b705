import type { CDPSession, Page } from '@playwright/test';

import type { Variant } from './variants';

/** Switches the open page to `variant`, as a change of the device's settings would. */
export async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.safeAreaInsets });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // Chromium reports the new colour scheme with the next frame, and not at all if a render reads it first.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.evaluate(setDeviceLanguage, variant.languageTag);
  await page.evaluate(setFontScale, variant.fontScale);
}

/** Runs in the page. */
function setDeviceLanguage(languageTag: string): void {
  Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
  document.documentElement.lang = languageTag;
  window.dispatchEvent(new Event('languagechange'));
}

/**
 * Runs in the page. react-native-web ignores the system text size, so this scales each text element as a phone does,
 * reading `allowFontScaling` and `maxFontSizeMultiplier` from the element's React props.
 */
function setFontScale(fontScale: number): void {
  type Fiber = { memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number }; return?: Fiber };
  const scaler = window as { fontScaleObserver?: MutationObserver };
  scaler.fontScaleObserver?.disconnect();
  window.fontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));

  const scaleText = (): void => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = (element as unknown as Record<string, Fiber | undefined>)[fiberKey ?? ''];
      while (
        fiber &&
        (fiber.memoizedProps?.maxFontSizeMultiplier ?? fiber.memoizedProps?.allowFontScaling) === undefined
      ) {
        fiber = fiber.return;
      }
      const props = fiber?.memoizedProps;
      const scale = props?.allowFontScaling === false ? 1 : Math.min(fontScale, props?.maxFontSizeMultiplier ?? 1);
      if (scale === Number(element.dataset.fontScale ?? 1)) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const ratio = scale / Number(element.dataset.fontScale ?? 1);
      element.style.fontSize = `${parseFloat(fontSize) * ratio}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * ratio}px`;
      element.dataset.fontScale = String(scale);
    }
  };

  scaleText();
  if (fontScale === 1) return;
  scaler.fontScaleObserver = new MutationObserver(scaleText);
  scaler.fontScaleObserver.observe(document.body, { childList: true, subtree: true });
}
