import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/components/station-battery');
  await page.getByRole('tab', { name: 'Safety' }).tap();
});

test('a section tab that is tapped as the card opens scrolls to its section', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Safety precautions' })).toBeInViewport();
});

test('the header names the component after its title has scrolled away', async ({ page }) => {
  await expect(page.getByText('Reference card', { exact: true })).toBeHidden();
  await expect(page.getByText('Station Battery', { exact: true }).first()).toBeInViewport();
});
