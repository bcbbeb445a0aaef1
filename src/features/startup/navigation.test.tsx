import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

test.each([
  ['Tools', '/tools'],
  ['Learn', '/learn'],
  ['Library', '/library'],
  ['Explore', '/'],
])('the %s tab opens %s', async (name, expectedPathname) => {
  const app = await renderRoute('/saved');

  await userEvent.press(screen.getByRole('tab', { name }));

  expect(app.getPathname()).toBe(expectedPathname);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('an unknown route shows the not-found screen', async () => {
  await renderRoute('/unknown/route');

  expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
});

test('Back leads to the tabs after a cold start on a stacked screen', async () => {
  const app = await renderRoute('/unknown');

  await pressButton('Go back');

  expect(app.getPathname()).toBe('/');
});

test('opening a tab from a stacked screen mounts no second copy of the tabs', async () => {
  const app = await renderRoute('/unknown');

  await pressButton('Explore the substation');

  expect(app.getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});
