import { screen } from '@testing-library/react-native';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

test.each(['Single-line diagram', 'Equipment schedule', 'C37.2 quick reference', 'Gallery'])(
  'opens %s',
  async (title) => {
    await renderRoute('/library');

    await pressButton(new RegExp(`^${title}`));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('opens the search', async () => {
  const app = await renderRoute('/library');

  await pressButton('Search');

  expect(app.getPathname()).toBe('/search');
});
