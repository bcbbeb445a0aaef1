import { expect, test } from './support/fixtures';

test('the tab bar leads to each tab', async ({ page }) => {
  await page.goto('/saved');

  for (const name of ['Tools', 'Learn', 'Library', 'Saved', 'Explore']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});

test('Back leads to Explore after a cold start on an unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();

  await page.getByRole('button', { name: 'Go back' }).tap();

  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
});
