import { VERSION_1_ITEMS } from '@test/stored-items';

import { expect, test } from './support/fixtures';
import { disableToastTimeout, swipeRow, writeNote } from './support/saved';
import { emulateScreen } from './support/screen';
import { seedStorage } from './support/storage';

test('a bookmark and a note survive a relaunch, until all data is deleted', async ({ page }) => {
  const noteBody = 'Fan bank 2 is noisy';
  await disableToastTimeout(page);
  await page.goto('/components/power-transformer');
  await page.getByRole('button', { name: 'Bookmark' }).tap();
  await writeNote(page, noteBody);
  await emulateScreen(page, 'phoneLandscape');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Note saved')).toBeVisible();

  await page.goto('/saved?segment=notes');
  await page.getByRole('button', { name: noteBody }).tap();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();

  await page.goto('/about');
  await expect(page.getByText(/^App \d+\.\d+\.\d+$/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete all my data' }).tap();
  await page.getByRole('button', { name: 'Delete all', exact: true }).tap();
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a long swipe deletes a bookmark, a short one does not, and Undo restores its position', async ({ page }) => {
  await disableToastTimeout(page);
  await seedStorage(page, VERSION_1_ITEMS);
  await page.goto('/saved');
  const rows = page.getByRole('button', { name: /2026/ });
  await rows.first().waitFor();
  const initialTexts = await rows.allTextContents();

  await swipeRow(rows.nth(0), 40);
  await swipeRow(rows.nth(1));
  await expect(rows).toHaveText(initialTexts.toSpliced(1, 1));

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(rows).toHaveText(initialTexts);
});

test('a swiped note slides back when its deletion is canceled', async ({ page }) => {
  await seedStorage(page, VERSION_1_ITEMS);
  await page.goto('/saved?segment=notes');
  const row = page.getByRole('button', { name: /Acetylene/ });

  await swipeRow(row);
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await expect(row).toBeInViewport({ ratio: 1 });
});
