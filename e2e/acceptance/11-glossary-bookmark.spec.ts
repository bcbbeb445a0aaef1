import { expect, test } from '../support/fixtures';
import { disableToastTimeout, swipeRow } from '../support/saved';

test('a term found in mixed case is bookmarked, deleted by a swipe and restored by undo', async ({ page }) => {
  await disableToastTimeout(page);
  await page.goto('/learn');
  await page.getByRole('button', { name: /^Glossary/ }).tap();
  await page.getByRole('searchbox').fill('ReCLosEr');
  await page.getByRole('button', { name: /^Recloser/ }).tap();
  await page.getByRole('button', { name: 'Bookmark' }).tap();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();

  await page.goto('/saved');
  const bookmarkRow = page.getByRole('button', { name: /^Recloser/ });
  await swipeRow(bookmarkRow);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(bookmarkRow).toBeVisible();
});
