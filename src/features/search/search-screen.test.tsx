import { screen, userEvent } from '@testing-library/react-native';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

async function enterQuery(query: string) {
  await userEvent.paste(screen.getByLabelText('Search'), query);
}

test('groups the results of a suggested query, with the exact match first', async () => {
  await renderRoute('/search');

  await pressButton('87T');

  const [firstHeading, secondHeading] = screen.getAllByRole('heading');
  expect(firstHeading).toHaveTextContent('Device numbers');
  expect(secondHeading).toHaveTextContent('Components');
});

test('expands a long group', async () => {
  await renderRoute('/search');
  await enterQuery('PRC-005');
  expect(screen.queryByText('Station Battery')).toBeNull();

  await pressButton(/more in Components/);

  expect(screen.getByText('Station Battery')).toBeOnTheScreen();
});

test('opens a device number whose text contains a slash', async () => {
  await renderRoute('/search');
  await enterQuery('50/51');

  await pressButton(/Instantaneous and Time Overcurrent/);

  expect(screen.getByLabelText('Search by number or name')).toHaveDisplayValue('50/51');
});

test('shows "No matches", and returns to the examples', async () => {
  await renderRoute('/search');

  await enterQuery('zzz');
  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();

  await pressButton('Show examples');
  expect(screen.getByRole('button', { name: 'xfmr' })).toBeOnTheScreen();
});
