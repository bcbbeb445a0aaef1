import { expect, test } from './support/fixtures';
import { doubleTapPoint, getCenter, waitUntilTouchable } from './support/touch';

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

test('the second tap of a double tap does not reach the next screen', async ({ page }) => {
  await page.goto('/learn/glossary');
  await page.getByRole('button', { name: /^Recloser/ }).tap();
  await expect(page.getByRole('searchbox')).toBeHidden();
  const backButton = page.getByRole('button', { name: 'Go back' });
  await waitUntilTouchable(backButton);

  await doubleTapPoint(page, await getCenter(backButton));

  await waitUntilTouchable(page.getByRole('searchbox'));
  await expect(page).toHaveURL('/learn/glossary');
});

test("the browser's Back button returns from Locate in 3D to the card", async ({ page }) => {
  await page.goto('/components/recloser');
  await page.getByRole('button', { name: 'Locate in 3D' }).tap();
  await expect(page).toHaveURL('/');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Reference card' })).toBeVisible();
});
