import { expect, test } from '../support/fixtures';

const HINTS_BY_SEGMENT = {
  Bookmarks: /Tap Bookmark/,
  Notes: /Tap Note/,
  Scenarios: /Tap Save scenario/,
  'Quiz history': /quiz attempt/,
};

// Only the app's own bundled files can be loaded: the fixture aborts any other request and fails the test on it.
test('on a fresh install, offline, every Saved segment shows its empty state', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'Saved' }).tap();

  for (const [name, expectedHint] of Object.entries(HINTS_BY_SEGMENT)) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByText(expectedHint)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  }
});
