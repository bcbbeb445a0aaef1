import type { Locator, Page } from '@playwright/test';

import { durationsMs } from '@/components/theme';

import { dragFinger, getCenter } from './touch';

/** Drags a row of a Saved list to the left. The default `distance` is enough to delete it. */
export async function swipeRow(row: Locator, distance = 140) {
  const center = await getCenter(row);
  await dragFinger(row.page(), center, { x: center.x - distance, y: center.y });
}

/** Opens the editor from the component card on the page and enters `body`, without saving. */
export async function writeNote(page: Page, body: string) {
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: /^Note on/ }).fill(body);
}

/** Drops the timers that dismiss toasts, so that a tap on Undo cannot race one. Call it before the page loads. */
export async function disableToastTimeout(page: Page) {
  await page.addInitScript((toastDurationMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (setTimeout, _, args) => (args[1] === toastDurationMs ? 0 : Reflect.apply(setTimeout, window, args)),
    });
  }, durationsMs.toast);
}
