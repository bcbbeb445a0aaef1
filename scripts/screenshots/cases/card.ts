import type { ScreenshotCase } from '../screenshot-case';

const SECTION_NAMES = ['Intervals', 'Failures', 'Safety', 'Codes'];

export const cases: ScreenshotCase[] = [
  { name: 'list', route: '/components' },
  { name: 'top', route: '/components/power-transformer' },
  { name: 'longest-name', route: '/components/transformer-differential-relay' },
  {
    name: 'most-devices',
    route: '/components/disconnect-switch',
    runSteps: (page) => page.getByRole('tab', { name: 'Function' }).tap(),
  },
  {
    name: 'related',
    route: '/components/power-transformer',
    runSteps: (page) => page.getByRole('heading', { name: 'Glossary terms' }).scrollIntoViewIfNeeded(),
  },
  ...SECTION_NAMES.map((name): ScreenshotCase => ({
    name: name.toLowerCase(),
    route: '/components/station-battery',
    runSteps: (page) => page.getByRole('tab', { name }).tap(),
  })),
];
