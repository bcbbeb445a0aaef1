import type { ScreenshotCase } from '../screenshot-case';

export const cases: ScreenshotCase[] = [
  { name: 'list', route: '/learn/glossary' },
  { name: 'search', route: '/learn/glossary', runSteps: (page) => page.getByRole('searchbox').fill('protection') },
  { name: 'no-matches', route: '/learn/glossary', runSteps: (page) => page.getByRole('searchbox').fill('turbine') },
  { name: 'term', route: '/learn/glossary/recloser' },
];
