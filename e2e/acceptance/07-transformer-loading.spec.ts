import { getResultCard, typeInputs } from '../support/calculators';
import { expect, test } from '../support/fixtures';

test('1,100 kVA on a 1,000 kVA transformer reads 110% and Exceed, with the standard', async ({ page }) => {
  await page.goto('/tools');
  await page.getByRole('button', { name: 'Transformer loading' }).tap();

  await typeInputs(page, { 'Rated capacity': '1000', Load: '1100' });

  await expect(getResultCard(page).getByText('110%')).toBeInViewport();
  await expect(getResultCard(page).getByText('Exceed')).toBeInViewport();
  await expect(page.getByText('IEEE C57.91', { exact: true })).toBeInViewport();
});
