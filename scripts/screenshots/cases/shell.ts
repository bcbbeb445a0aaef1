import type { Page } from '@playwright/test';

import type { ScreenshotCase } from '../screenshot-case';

/** Search removes the accents of its query while it renders, so a failure there reaches the route's error boundary. */
async function failSearchRender(page: Page): Promise<void> {
  await page.evaluate(() => {
    Reflect.set(String.prototype, 'normalize', () => {
      throw new Error('Simulated failure of normalize');
    });
  });
  await page.getByRole('searchbox').fill('é');
}

export const cases: ScreenshotCase[] = [
  { name: 'not-found', route: '/unknown' },
  { name: 'unknown-component', route: '/components/unknown' },
  { name: 'route-error', route: '/search', runSteps: failSearchRender, expectedErrorPattern: /Simulated failure/ },
];
