import { screen, userEvent } from '@testing-library/react-native';

import { renderRoute, setScreenSize } from '@test/render';

test('links a number that the station uses to its card', async () => {
  const app = await renderRoute('/library/device-numbers');

  await userEvent.paste(screen.getByLabelText('Search by number or name'), '86t');
  await userEvent.press(screen.getByRole('link', { name: 'Lockout Relay' }));

  expect(app.getPathnameWithParams()).toBe('/components/lockout-relay?deviceTag=86T-T1');
});

test('shows grounding with its figure in a tab, and beside the numbers after rotation', async () => {
  await renderRoute('/library/device-numbers?query=40');

  await userEvent.press(screen.getByRole('tab', { name: 'Grounding' }));
  expect(screen.getByRole('link', { name: /Step and touch voltage/ })).toBeOnTheScreen();
  expect(screen.queryByText('Field Relay')).toBeNull();

  setScreenSize('phoneLandscape');
  expect(screen.getByRole('heading', { name: 'Transferred voltage' })).toBeOnTheScreen();
  expect(screen.getByText('Field Relay')).toBeOnTheScreen();
});
