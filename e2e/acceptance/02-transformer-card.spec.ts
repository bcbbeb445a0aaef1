import { getScreenPoint } from '../support/camera';
import { openExplore } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { tapPoint } from '../support/touch';

const T1_TANK_POINT = [24.5, 2.5, 14] as const;
const FIELD_GROUPS = [
  'Voltage level',
  'Classification',
  'Function',
  'Maintenance and testing',
  'Failure modes',
  'Safety precautions',
  'Operator notes',
  'Code references',
];

test('a touch on the main transformer opens its card with all eight field groups', async ({ page }) => {
  await openExplore(page);

  await tapPoint(page, await getScreenPoint(page, T1_TANK_POINT));

  await expect(page.getByRole('heading', { name: 'Main Power Transformer' })).toBeInViewport();
  for (const name of FIELD_GROUPS) await expect(page.getByText(name, { exact: true }).first()).toBeVisible();
  await page.getByRole('button', { name: 'Expand card' }).tap();
  await page.getByRole('tab', { name: 'Codes' }).tap();
  await expect(page.getByText('IEEE C57.12.00', { exact: true })).toBeInViewport();
});
