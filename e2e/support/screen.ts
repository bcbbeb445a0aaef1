import type { Page } from '@playwright/test';

import { maxBarFontScale } from '@/components/theme';
import { SAFE_AREA_INSETS, SCREEN_SIZES, type ScreenSizeName } from '@test/screen-sizes';

const BAR_SELECTOR = '[aria-label="Main"], [aria-label="Card sections"], [role="toolbar"]';

/** Sets the window size and the safe-area insets of a device. On a loaded page this is a rotation. */
export async function emulateScreen(page: Page, sizeName: ScreenSizeName) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[sizeName] });
  await page.setViewportSize(SCREEN_SIZES[sizeName]);
}

/**
 * Enlarges the text now on the page as the system text size would. react-native-web has no font scale, so
 * `useWindowDimensions().fontScale` stays 1, and `maxFontSizeMultiplier` is applied only within `BAR_SELECTOR`.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.locator('[dir="auto"], [dir="auto"] span, input, textarea').evaluateAll(
    (elements, { contentScale, barScale, barSelector }) => {
      const unscaledTexts = elements
        .filter((element) => element.dataset.scaled === undefined)
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });
      for (const { element, fontSize, lineHeight } of unscaledTexts) {
        const scale = element.closest(barSelector) ? barScale : contentScale;
        element.dataset.scaled = '';
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    },
    { contentScale: fontScale, barScale: Math.min(fontScale, maxBarFontScale), barSelector: BAR_SELECTOR },
  );
}
