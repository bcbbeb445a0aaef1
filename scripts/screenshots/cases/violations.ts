import type { ScreenshotCase } from '../screenshot-case';

export const cases: ScreenshotCase[] = [
  { name: 'list', route: '/learn/violations' },
  { name: 'detail', route: '/learn/violations/flooded-containment' },
];
