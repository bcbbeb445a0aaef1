import type { Page } from '@playwright/test';

import { SCREEN_SIZES } from '@test/screen-sizes';

import { expect, test } from './support/fixtures';
import { emulateScreen } from './support/screen';
import { doubleTapPoint, dragFinger, getCenter, pinchFingers, swipeFinger, waitUntilTouchable } from './support/touch';

const FITTED_WIDTH = SCREEN_SIZES.phone.width;
const MAX_SCALE = 2.5;

function getPicture(page: Page) {
  return page.getByRole('img', { name: /Labeled parts/ });
}

/** Waits until the given sides of the picture's bounding box are within half a point of their expected values. */
async function expectPictureBox(page: Page, expectedBox: { x?: number; y?: number; width?: number }) {
  const matchers = Object.entries(expectedBox).map(([key, value]) => [key, expect.closeTo(value, 0)]);
  await expect.poll(() => getPicture(page).boundingBox()).toMatchObject(Object.fromEntries(matchers));
}

test('the viewer zooms, pans and pages by touch, and keeps its picture on rotation', async ({ page }) => {
  await page.goto('/library/gallery');
  await page.getByRole('link', { name: 'Dead-tank breaker' }).tap();
  await waitUntilTouchable(page.getByRole('button', { name: 'Close' }));
  await expectPictureBox(page, { x: 0, width: FITTED_WIDTH });
  const center = await getCenter(getPicture(page));
  const fittedBox = { x: 0, y: center.y - FITTED_WIDTH / 2, width: FITTED_WIDTH };
  const tappedPoint = { x: 100, y: center.y - 40 };
  const zoomedX = tappedPoint.x * (1 - MAX_SCALE);

  await test.step('a double tap zooms to 2.5x around the tapped point', async () => {
    await doubleTapPoint(page, tappedPoint);
    const y = tappedPoint.y - (tappedPoint.y - fittedBox.y) * MAX_SCALE;
    await expectPictureBox(page, { x: zoomedX, y, width: FITTED_WIDTH * MAX_SCALE });
  });

  await test.step('the zoomed picture has more than 2 pixels per point', async () => {
    const naturalWidth = await getPicture(page).evaluate((image: HTMLImageElement) => image.naturalWidth);
    expect(naturalWidth / (FITTED_WIDTH * MAX_SCALE)).toBeGreaterThan(2);
  });

  await test.step('a drag pans the zoomed picture without turning the page', async () => {
    await dragFinger(page, { ...center, x: 320 }, { ...center, x: 120 });
    await expect.poll(async () => (await getPicture(page).boundingBox())?.x).toBeLessThan(zoomedX - 150);
    await expect(page.getByRole('heading', { name: 'Dead-tank breaker' })).toBeVisible();
  });

  await test.step('a second double tap returns to 1x', async () => {
    await doubleTapPoint(page, center);
    await expectPictureBox(page, fittedBox);
  });

  await test.step('a swipe shows the next illustration', async () => {
    await swipeFinger(page, { ...center, x: 320 }, { ...center, x: 80 });
    await expect(getPicture(page)).toHaveAccessibleName(/^Power transformer/);
    await expectPictureBox(page, fittedBox);
  });

  await test.step('a pinch zooms in', async () => {
    await pinchFingers(page, center, 100, 220);
    await expect.poll(async () => (await getPicture(page).boundingBox())?.width).toBeGreaterThan(FITTED_WIDTH * 1.4);
  });

  await test.step('rotation keeps the picture and its zoom', async () => {
    await emulateScreen(page, 'phoneLandscape');
    await expect(getPicture(page)).toHaveAccessibleName(/^Power transformer/);
    await page.getByRole('button', { name: 'Zoom out' }).tap();
    await expect(getPicture(page)).toBeInViewport({ ratio: 0.99 });
  });
});

test('buttons zoom, pan and page without gestures', async ({ page }) => {
  await page.goto('/library/gallery/trip-circuit');
  await expectPictureBox(page, { width: FITTED_WIDTH });
  const centeredX = (FITTED_WIDTH * (1 - MAX_SCALE)) / 2;

  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await expectPictureBox(page, { x: centeredX, width: FITTED_WIDTH * MAX_SCALE });

  await page.getByRole('button', { name: 'Pan left' }).tap();
  await expectPictureBox(page, { x: centeredX + FITTED_WIDTH / 2 });

  await page.getByRole('button', { name: 'Previous illustration' }).tap();
  await expectPictureBox(page, { x: 0, width: FITTED_WIDTH });
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pan left' })).toBeHidden();
});
