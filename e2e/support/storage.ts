import type { Page } from '@playwright/test';

/**
 * Stores `items` before the app first loads; a reload does not store them again. A string is stored as given and any
 * other value as JSON. In a browser, AsyncStorage is `localStorage`.
 */
export async function seedStorage(page: Page, items: Record<string, unknown>) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      if (sessionStorage.getItem(key) !== null) continue;
      sessionStorage.setItem(key, 'seeded');
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }, Object.entries(items));
}

/** Makes every write fail until the page reloads. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Simulated failure of setItem', 'QuotaExceededError');
    };
  });
}
