import { screen, userEvent } from '@testing-library/react-native';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

test('offers all categories when the selected one has no match, and opens the row', async () => {
  const app = await renderRoute('/library/schedule');
  await userEvent.press(screen.getByRole('radio', { name: 'Communications' }));
  await userEvent.paste(screen.getByLabelText('Search by tag or name'), 'sa-l2');
  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();

  await pressButton('Search all categories');
  await pressButton('SA-L2, Line 2 arresters, 144 kV MCOV, station class, quantity 3');

  expect(app.getPathnameWithParams()).toBe('/components/surge-arrester?deviceTag=SA-L2');
});
