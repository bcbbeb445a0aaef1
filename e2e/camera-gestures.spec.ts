import type { Page } from '@playwright/test';

import { getCameraPosition, getScreenPoint } from './support/camera';
import { openExplore, tapSceneControl } from './support/explore';
import { expect, test } from './support/fixtures';
import { emulateScreen } from './support/screen';
import { dragFinger, getFingerPair, panTwoFingers, pinchFingers, swipeFinger, TouchGesture } from './support/touch';
import { waitForIdleScene } from './support/webgl';

const GROUND_POINT = [15, 0, -18] as const;
const START = { x: 120, y: 280 };
const END = { x: 180, y: 280 };

async function getRestingGroundPoint(page: Page) {
  await waitForIdleScene(page);
  return getScreenPoint(page, GROUND_POINT);
}

async function getRestingAzimuth(page: Page) {
  await waitForIdleScene(page);
  const [x, , z] = await getCameraPosition(page);
  return Math.atan2(z, x);
}

test.beforeEach(async ({ page }) => {
  await emulateScreen(page, 'small');
  await openExplore(page);
});

test('a drag orbits without picking', async ({ page }) => {
  const initialAzimuth = await getRestingAzimuth(page);
  await dragFinger(page, START, END);
  expect(await getRestingAzimuth(page)).toBeGreaterThan(initialAzimuth);
  await expect(page.getByRole('button', { name: 'Close card' })).toBeHidden();
});

test('inertia carries a swipe farther than a drag from the same, reset, camera', async ({ page }) => {
  await dragFinger(page, START, END);
  const dragAzimuth = await getRestingAzimuth(page);
  await tapSceneControl(page, 'button', 'Reset camera');
  expect(await getRestingAzimuth(page)).toBeLessThan(dragAzimuth);
  await swipeFinger(page, START, END);
  expect(await getRestingAzimuth(page)).toBeGreaterThan(dragAzimuth + 0.1);
});

test('a pinch zooms toward the fingers', async ({ page }) => {
  const focalPoint = await getRestingGroundPoint(page);
  const [, initialHeight] = await getCameraPosition(page);
  await pinchFingers(page, focalPoint, 50, 150);
  const { x, y } = await getRestingGroundPoint(page);
  expect(Math.hypot(x - focalPoint.x, y - focalPoint.y)).toBeLessThan(15);
  expect((await getCameraPosition(page))[1]).toBeLessThan(initialHeight * 0.6);
});

test('two fingers pan the station', async ({ page }) => {
  const initialPoint = await getRestingGroundPoint(page);
  await panTwoFingers(page, START, END);
  expect((await getRestingGroundPoint(page)).x - initialPoint.x).toBeGreaterThan(40);
});

test('lifting one finger during a pinch causes no jump', async ({ page }) => {
  const [remainingFinger, liftedFinger] = getFingerPair(END, 120);
  const gesture = await TouchGesture.start(page, ...getFingerPair(END, 80));
  await gesture.moveTo(remainingFinger, liftedFinger);
  const expectedPoint = await getRestingGroundPoint(page);
  await gesture.liftFinger(1);
  await gesture.moveTo({ ...remainingFinger, y: remainingFinger.y + 4 });
  await gesture.liftAllFingers();
  expect(await getRestingGroundPoint(page)).toEqual(expectedPoint);
});
