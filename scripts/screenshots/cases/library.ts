import type { ScreenshotCase } from '../screenshot-case';

function createQueryCase(name: string, route: string, query: string): ScreenshotCase {
  return { name, route, runSteps: (page) => page.getByRole('searchbox').fill(query) };
}

export const cases: ScreenshotCase[] = [
  { name: 'hub', route: '/library' },
  { name: 'schedule', route: '/library/schedule' },
  createQueryCase('schedule-no-matches', '/library/schedule', 'turbine'),
  { name: 'device-numbers', route: '/library/device-numbers?query=8' },
  {
    name: 'grounding',
    route: '/library/device-numbers',
    runSteps: async (page, sizeName) => {
      if (sizeName === 'small' || sizeName === 'phone') await page.getByRole('tab', { name: 'Grounding' }).tap();
    },
  },
  { name: 'search-examples', route: '/search' },
  createQueryCase('search-tag', '/search', '87T'),
  createQueryCase('search-task', '/search', 'trip coil'),
  createQueryCase('search-no-matches', '/search', 'flux gate'),
];
