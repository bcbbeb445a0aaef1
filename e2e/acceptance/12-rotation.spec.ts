import { getCameraPosition } from '../support/camera';
import { openExplore } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { emulateScreen } from '../support/screen';
import { getCenter } from '../support/touch';
import { getGlStatistics, waitForIdleScene } from '../support/webgl';

test.use({ reducedMotion: 'reduce' });

test('rotating a tablet moves the open card to the side and keeps the camera', async ({ page }) => {
  await emulateScreen(page, 'tablet');
  await openExplore(page, '/?deviceTag=T1');
  const expectedPosition = await getCameraPosition(page);

  await emulateScreen(page, 'tabletLandscape');

  const cardTitle = page.getByRole('heading', { name: 'Main Power Transformer' });
  await expect.poll(async () => (await getCenter(cardTitle)).x).toBeGreaterThan(page.viewportSize()!.width * 0.7);
  await waitForIdleScene(page);
  await expect(cardTitle).toBeInViewport();
  expect(await getCameraPosition(page)).toEqual(expectedPosition);
});

for (const [viewName, route] of [
  ['the overview', '/'],
  ['a lesson', '/learn/tour'],
]) {
  test(`rotating a tablet keeps the camera of ${viewName}`, async ({ page }) => {
    await emulateScreen(page, 'tablet');
    await openExplore(page, route);
    const expectedPosition = await getCameraPosition(page);
    const { frameCount } = await getGlStatistics(page);

    await emulateScreen(page, 'tabletLandscape');

    await expect.poll(async () => (await getGlStatistics(page)).frameCount).toBeGreaterThan(frameCount);
    await waitForIdleScene(page);
    expect(await getCameraPosition(page)).toEqual(expectedPosition);
  });
}
