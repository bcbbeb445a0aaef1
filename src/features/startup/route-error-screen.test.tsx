import { screen } from '@testing-library/react-native';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

import { NotFoundScreen } from '@/components/not-found-screen';
import { Text } from '@/components/text';

jest.mock('@/components/not-found-screen', () => ({ NotFoundScreen: jest.fn() }));

async function renderThrowingRoute() {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(NotFoundScreen).mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await renderRoute('/unknown');
}

test('a route that throws shows the error screen', async () => {
  await renderThrowingRoute();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Try again renders the app once the error has cleared', async () => {
  await renderThrowingRoute();
  jest.mocked(NotFoundScreen).mockImplementation(() => <Text role="heading">Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Recovered' })).toBeOnTheScreen();
});
