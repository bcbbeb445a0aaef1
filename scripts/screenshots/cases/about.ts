import type { Page } from '@playwright/test';

import type { ScreenshotCase } from '../screenshot-case';

const route = '/about';

function requestDeletion(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Delete all my data' }).click();
}

export const cases: ScreenshotCase[] = [
  { name: 'top', route },
  { name: 'credits', route, runSteps: (page) => page.getByRole('button', { name: 'Open Font License' }).click() },
  { name: 'confirm-deletion', route, runSteps: requestDeletion },
  {
    name: 'deleted',
    route,
    runSteps: async (page) => {
      await requestDeletion(page);
      await page.getByRole('button', { name: 'Delete all', exact: true }).click();
    },
  },
];
