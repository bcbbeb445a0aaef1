import type { Page } from '@playwright/test';

import { getCenter, pinchFingers } from '../../../e2e/support/touch';
import type { ScreenshotCase } from '../screenshot-case';

const FINGER_DISTANCE = 40;

async function zoomToDevice(page: Page, tag: string, factor: number): Promise<void> {
  const center = await getCenter(page.getByRole('button', { name: new RegExp(`^${tag},`) }));
  await pinchFingers(page, center, FINGER_DISTANCE, FINGER_DISTANCE * factor);
}

export const cases: ScreenshotCase[] = [
  { name: 'fitted', route: '/library/diagram' },
  { name: 'transformer-zone', route: '/library/diagram', runSteps: (page) => zoomToDevice(page, '52-T1', 4.5) },
  { name: 'feeders', route: '/library/diagram', runSteps: (page) => zoomToDevice(page, '52-F2', 7) },
  { name: 'symbol-key', route: '/library/symbols' },
];
