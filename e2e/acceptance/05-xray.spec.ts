import { getDeviceCenter, getDeviceClip } from '../support/camera';
import { openExploreAtDevice, tapSceneControl } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { capturePixels, findChangedPixels, type Pixel } from '../support/pixels';
import { tapPoint } from '../support/touch';

test.use({ reducedMotion: 'reduce' });

function countSunlitPixels(pixels: Pixel[]) {
  return pixels.filter(({ red }) => red > 140).length;
}

test('X-Ray opens the building to view, and a tap reaches the battery inside', async ({ page }) => {
  await openExploreAtDevice(page, 'BLDG-1');
  const batteryClip = await getDeviceClip(page, 'BAT-1');
  const opaquePixels = await capturePixels(page, batteryClip);

  await tapSceneControl(page, 'switch', 'X-Ray');

  const changedPixels = findChangedPixels(opaquePixels, await capturePixels(page, batteryClip));
  expect(changedPixels.length).toBeGreaterThan(opaquePixels.length / 2);
  await tapPoint(page, await getDeviceCenter(page, 'BAT-1'));
  await expect(page.getByRole('heading', { name: 'Station Battery' })).toBeVisible();
});

test('X-Ray makes a tower translucent', async ({ page }) => {
  await openExploreAtDevice(page, 'TWR-1');
  const towerClip = await getDeviceClip(page, 'TWR-1');
  const opaqueCount = countSunlitPixels(await capturePixels(page, towerClip));

  await tapSceneControl(page, 'switch', 'X-Ray');

  expect(countSunlitPixels(await capturePixels(page, towerClip))).toBeLessThan(opaqueCount / 2);
});
