import type { ScreenshotCase } from '../screenshot-case';

export const cases: ScreenshotCase[] = [
  { name: 'not-found', route: '/unknown' },
  { name: 'unknown-component', route: '/components/unknown' },
];
