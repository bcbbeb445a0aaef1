import type { Page } from '@playwright/test';

import { getDeviceClip } from '../support/camera';
import { openExplore, tapSceneControl } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { capturePixels, findChangedPixels, type Rgb } from '../support/pixels';

const TRIPPED_BREAKER_TAGS = ['52-L1', '52-BT', '52-T1'];
const MIN_PIXEL_COUNT = 20;
/** Labels have the colors under test too, so they are excluded from the captured pixels. */
const HIDE_LABELS_STYLE = '[role="button"] { opacity: 0 !important }';

test.use({ reducedMotion: 'reduce' });

function isRed({ red, green, blue }: Rgb) {
  return red > 120 && red > 1.8 * green && red > 1.8 * blue && green < 1.3 * blue;
}

function isGreen({ red, green, blue }: Rgb) {
  return green > 100 && green > 1.5 * red && green > 1.15 * blue;
}

async function isDrawnInColor(page: Page, tag: string, hasColor: (pixel: Rgb) => boolean) {
  const style = await page.addStyleTag({ content: HIDE_LABELS_STYLE });
  const pixels = await capturePixels(page, await getDeviceClip(page, tag, 32));
  await style.evaluate((element: Element) => element.remove());
  return pixels.filter(hasColor).length >= MIN_PIXEL_COUNT;
}

async function expectBreakersOpen(page: Page, isOpen: boolean) {
  for (const tag of TRIPPED_BREAKER_TAGS) {
    await expect(page.getByRole('button', { name: `${tag} open`, exact: true })).toBeVisible({ visible: isOpen });
    expect(await isDrawnInColor(page, tag, isGreen), `${tag} is drawn green`).toBe(isOpen);
  }
}

test('a bus fault turns the bus red, and its breakers show open at the matching step', async ({ page }) => {
  // Explore's filters must not apply here.
  await openExplore(page, '/learn/faults/bus-fault', { hiddenComponentIds: ['hv-busbar', 'hv-circuit-breaker'] });
  expect(await isDrawnInColor(page, 'BUS-A', isRed)).toBe(true);

  await tapSceneControl(page, 'button', 'Next');
  await tapSceneControl(page, 'button', 'Next');
  await expect(page.getByRole('button', { name: '86B-A tripped' })).toBeVisible();
  await expectBreakersOpen(page, false);
  const sceneClip = (await page.locator('canvas').boundingBox())!;
  const tripPixels = await capturePixels(page, sceneClip);

  await tapSceneControl(page, 'button', 'Next');
  await expectBreakersOpen(page, true);
  expect(await isDrawnInColor(page, 'BUS-A', isRed)).toBe(true);
  expect(await isDrawnInColor(page, '89-L1A', isRed)).toBe(false);
  await expect(page.getByText('Feeders in service: 2 of 4')).toBeVisible();

  await tapSceneControl(page, 'button', 'Back');
  expect(findChangedPixels(tripPixels, await capturePixels(page, sceneClip)).length).toBe(0);
});
