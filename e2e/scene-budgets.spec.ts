// create-scene-renderer.test.ts checks draw calls and triangles over random states. This checks what reaches WebGL.

import type { Page } from '@playwright/test';

import { openExplore } from './support/explore';
import { expect, test } from './support/fixtures';
import { dragFinger } from './support/touch';
import { countDrawnFrames, getGlStatistics, waitForIdleScene } from './support/webgl';

const MAX_DRAW_CALL_COUNT = 60;
const MAX_ORBIT_CALL_COUNT = 400;
const MAX_TRIANGLE_COUNTS = { overview: 125_000, closeUp: 300_000 };

const VIEWS = [
  { name: 'the overview', route: '/', isOverview: true },
  { name: 'the overview with X-Ray and Energize', route: '/', isOverview: true, xray: true, energized: true },
  { name: 'a selected device', route: '/?deviceTag=T1' },
  { name: 'the control room with X-Ray and Energize', route: '/?deviceTag=BAT-1', xray: true, energized: true },
  { name: 'the tour', route: '/learn/tour' },
  { name: 'a fault', route: '/learn/faults/bus-fault' },
];

async function orbitCamera(page: Page) {
  await dragFinger(page, { x: 120, y: 200 }, { x: 240, y: 200 });
  await waitForIdleScene(page);
}

for (const { name, route, isOverview, ...viewState } of VIEWS) {
  test(`orbiting ${name} stays within the frame budgets`, async ({ page }) => {
    // Reduced motion holds the flow still, so that the last frame is an orbit frame.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openExplore(page, route, viewState);
    const before = await getGlStatistics(page);

    await orbitCamera(page);

    const { frameCount, lastFrame, total } = await getGlStatistics(page);
    expect(frameCount).toBeGreaterThan(before.frameCount);
    expect(lastFrame.drawCallCount).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
    expect(lastFrame.triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNTS[isOverview ? 'overview' : 'closeUp']);
    expect(lastFrame.callCount).toBeLessThanOrEqual(MAX_ORBIT_CALL_COUNT);
    expect(total.blockingCallCount).toBe(before.total.blockingCallCount);
  });
}

test('frames stop when Energize is turned off or Explore loses focus', async ({ page }) => {
  await openExplore(page, '/', { xray: true });
  const energizeSwitch = page.getByRole('switch', { name: 'Energize' });

  for (const control of [energizeSwitch, page.getByRole('tab', { name: 'Saved' })]) {
    await energizeSwitch.tap();
    await expect.poll(() => countDrawnFrames(page)).toBeGreaterThan(0);
    await control.tap();
    await waitForIdleScene(page);
    expect(await countDrawnFrames(page, 30)).toBe(0);
  }
});
