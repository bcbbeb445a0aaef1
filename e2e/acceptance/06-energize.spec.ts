import type { Page } from '@playwright/test';

import { getDeviceCenter, getDeviceClip } from '../support/camera';
import { openExplore } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { capturePixels, findChangedPixels } from '../support/pixels';
import { emulateScreen } from '../support/screen';
import { countDrawnFrames } from '../support/webgl';

/** Whether the picture around a device changes within a few frames. */
async function isAnimated(page: Page, tag: string) {
  const clip = await getDeviceClip(page, tag, 12);
  const earlierPixels = await capturePixels(page, clip);
  await expect.poll(() => countDrawnFrames(page, 4)).toBeGreaterThan(0);
  return findChangedPixels(earlierPixels, await capturePixels(page, clip), 4).length > 0;
}

test('Energize animates the bus, and hiding a feeder stops its animation', async ({ page }) => {
  await emulateScreen(page, 'phoneLandscape');
  await openExplore(page);
  const feederCenter = await getDeviceCenter(page, 'F1-LOAD');
  await page.getByRole('switch', { name: 'Energize' }).tap();
  await expect.poll(() => isAnimated(page, 'BUS-A')).toBe(true);
  await expect.poll(() => isAnimated(page, 'F1-LOAD')).toBe(true);

  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('button', { name: /^Transmission Feeders/ }).tap();
  await page.getByRole('switch', { name: /Overhead Feeder/ }).tap();
  await page.getByRole('button', { name: 'Close filters' }).tap();
  // The picture slides back as the panel closes.
  await expect.poll(() => getDeviceCenter(page, 'F1-LOAD')).toEqual(feederCenter);

  await expect.poll(() => isAnimated(page, 'F1-LOAD')).toBe(false);
  await expect.poll(() => isAnimated(page, 'BUS-A')).toBe(true);
});
