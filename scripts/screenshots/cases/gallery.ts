import type { ScreenshotCase } from '../screenshot-case';

const route = '/library/gallery';

export const cases: ScreenshotCase[] = [
  { name: 'grid', route },
  { name: 'viewer', route: `${route}/transformer` },
  {
    name: 'parts',
    route: `${route}/trip-circuit`,
    runSteps: (page) => page.getByRole('link', { name: 'Line relay' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'zoomed',
    route: `${route}/transformer-cutaway`,
    runSteps: async (page) => {
      await page.getByRole('button', { name: 'Hide caption' }).click();
      await page.getByRole('button', { name: 'Zoom in' }).click();
    },
  },
];
