import type { Browser, Page } from '@playwright/test';

import { durationsMs } from '@/components/theme';
import { SCREEN_SIZES, type ScreenSizeName } from '@test/screen-sizes';

import { collectErrors } from '../../e2e/support/collect-errors';
import { emulateFontScale, emulateScreen } from '../../e2e/support/screen';
import { seedStorage } from '../../e2e/support/storage';
import { countDrawnFrames, limitWebGl } from '../../e2e/support/webgl';
import type { NamedImage } from '../contact-sheet';
import type { ScreenshotCase } from './screenshot-case';

/** A development server bundles the app on the first request. */
const NAVIGATION_TIMEOUT_MS = 300_000;
/** The power flow animation never comes to rest. */
const SCENE_IDLE_TIMEOUT_MS = 4000;

export interface CaptureOptions {
  baseUrl: string;
  pixelRatio: number;
  fontScale: number;
}

async function waitForStablePage(page: Page): Promise<void> {
  await page.waitForTimeout(2 * durationsMs.control);
  const deadlineMs = Date.now() + SCENE_IDLE_TIMEOUT_MS;
  let isDrawing = true;
  while (isDrawing && Date.now() < deadlineMs) isDrawing = (await countDrawnFrames(page, 3)) > 0;
}

async function openCase(page: Page, screenshotCase: ScreenshotCase, sizeName: ScreenSizeName): Promise<void> {
  await emulateScreen(page, sizeName);
  await seedStorage(page, screenshotCase.storage ?? {});
  await page.goto(screenshotCase.route, { waitUntil: 'networkidle', timeout: NAVIGATION_TIMEOUT_MS });
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await screenshotCase.runSteps?.(page, sizeName);
}

/**
 * Loads a case at the first of `sizeNames`, then resizes that page to the others. When a step fails, the page is still
 * captured, and the failure is returned among `errors`.
 */
export async function captureCase(
  browser: Browser,
  screenshotCase: ScreenshotCase,
  sizeNames: ScreenSizeName[],
  { baseUrl, pixelRatio, fontScale }: CaptureOptions,
): Promise<{ screenshots: NamedImage[]; errors: string[] }> {
  const context = await browser.newContext({ baseURL: baseUrl, deviceScaleFactor: pixelRatio, hasTouch: true });
  await limitWebGl(context);
  const errors = await collectErrors(context, baseUrl);
  const page = await context.newPage();
  await openCase(page, screenshotCase, sizeNames[0]).catch((error: Error) => errors.push(error.message));

  const screenshots: NamedImage[] = [];
  for (const sizeName of sizeNames) {
    await emulateScreen(page, sizeName);
    await waitForStablePage(page);
    if (fontScale !== 1) {
      await emulateFontScale(page, fontScale);
      await waitForStablePage(page);
    }
    const name = `${screenshotCase.name}.${sizeName}${fontScale === 1 ? '' : '.large-text'}`;
    screenshots.push({ name, png: await page.screenshot(), ...SCREEN_SIZES[sizeName] });
  }
  await context.close();
  return { screenshots, errors: errors.filter((error) => !screenshotCase.expectedErrorPattern?.test(error)) };
}
