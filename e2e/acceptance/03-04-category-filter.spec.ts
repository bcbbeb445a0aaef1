import { getDeviceClip } from '../support/camera';
import { openExploreAtDevice, tapSceneControl } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { capturePixels, findChangedPixels } from '../support/pixels';
import { emulateScreen } from '../support/screen';

test.use({ reducedMotion: 'reduce' });

test('the relays disappear with their category, and return with it', async ({ page }) => {
  await emulateScreen(page, 'phoneLandscape');
  await openExploreAtDevice(page, '87T-T1', { xray: true });
  await tapSceneControl(page, 'button', 'Filters');
  const relayClip = await getDeviceClip(page, '87T-T1');
  const pixelsWithRelay = await capturePixels(page, relayClip);

  await test.step('check 3: turn the category off', async () => {
    await tapSceneControl(page, 'switch', 'Protection Relays');
    await expect(page.getByText('0/7')).toBeVisible();
    const changedPixels = findChangedPixels(pixelsWithRelay, await capturePixels(page, relayClip));
    expect(changedPixels.length).toBeGreaterThan(pixelsWithRelay.length / 2);
  });

  await test.step('check 4: turn it back on', async () => {
    await tapSceneControl(page, 'switch', 'Protection Relays');
    await expect(page.getByText('7/7')).toBeVisible();
    expect(findChangedPixels(pixelsWithRelay, await capturePixels(page, relayClip))).toHaveLength(0);
  });
});
