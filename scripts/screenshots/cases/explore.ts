import type { Page } from '@playwright/test';

import { createViewStorage, SCENE_CRASH_STORAGE, waitForScene } from '../../../e2e/support/explore';
import { getCenter, pinchFingers } from '../../../e2e/support/touch';
import { waitForIdleScene } from '../../../e2e/support/webgl';
import type { ScreenshotCase } from '../screenshot-case';

const storage = createViewStorage();

async function openFilters(page: Page): Promise<void> {
  await waitForIdleScene(page);
  const closedToggle = page.getByRole('button', { name: /^Filters/, expanded: false });
  if (await closedToggle.isVisible()) await closedToggle.tap();
}

export const cases: ScreenshotCase[] = [
  { name: 'first-launch', route: '/', runSteps: waitForIdleScene },
  { name: 'overview', route: '/', storage, runSteps: waitForIdleScene },
  {
    name: 'xray-energized',
    route: '/',
    storage: createViewStorage({ xray: true, energized: true }),
    runSteps: waitForScene,
  },
  {
    name: 'device-labels',
    route: '/',
    storage,
    runSteps: async (page) => {
      await waitForIdleScene(page);
      await pinchFingers(page, await getCenter(page.locator('canvas')), 50, 250);
      await waitForIdleScene(page);
    },
  },
  { name: 'selection', route: '/?deviceTag=T1', storage, runSteps: waitForIdleScene },
  { name: 'located-relay', route: '/?deviceTag=87T-T1', storage, runSteps: waitForIdleScene },
  {
    name: 'expanded-card',
    route: '/?deviceTag=52-L1',
    storage,
    runSteps: async (page) => {
      await waitForIdleScene(page);
      const expandButton = page.getByRole('button', { name: 'Expand card' });
      if (await expandButton.isVisible()) await expandButton.tap();
    },
  },
  {
    name: 'filters',
    route: '/',
    storage: createViewStorage({ hiddenComponentIds: ['standby-generator'] }),
    runSteps: async (page) => {
      await openFilters(page);
      await page.getByRole('button', { name: /^Auxiliary Power/ }).tap();
      await waitForIdleScene(page);
    },
  },
  {
    name: 'everything-hidden',
    route: '/',
    storage,
    runSteps: async (page) => {
      await openFilters(page);
      await page.getByRole('button', { name: 'Hide all' }).tap();
      await page.getByRole('button', { name: 'Close filters' }).tap();
      await waitForIdleScene(page);
    },
  },
  {
    name: 'loading',
    route: '/tools',
    storage,
    runSteps: async (page) => {
      // An unanswered request keeps the model loading.
      await page.route(/\.glb/, () => undefined);
      await page.getByRole('tab', { name: 'Explore' }).tap();
    },
  },
  { name: 'unavailable', route: '/', storage: SCENE_CRASH_STORAGE },
];
