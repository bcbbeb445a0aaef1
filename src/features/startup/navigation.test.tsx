import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderRoute, setScreenSize } from '@test/render';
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

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('a double tap on a row opens one screen', async () => {
  const app = await renderRoute('/learn/glossary/recloser');

  pressButtonTwice(/^Recloser/);
  await pressButton('Go back');

  expect(app.getPathname()).toBe('/learn/glossary/recloser');
});

test('a double tap on Back closes one screen', async () => {
  const app = await renderRoute('/learn/glossary/recloser');
  await pressButton(/^Recloser/);

  pressButtonTwice('Go back');

  expect(app.getPathname()).toBe('/learn/glossary/recloser');
});

test('an item opened beside its list stays open after a rotation to portrait', async () => {
  setScreenSize('phoneLandscape');
  const app = await renderRoute('/learn/glossary');
  await userEvent.press(screen.getByText('Recloser'));

  setScreenSize('phone');

  expect(app.getPathname()).toBe('/learn/glossary/recloser');
});

test('a rotation to portrait opens no item that the user did not choose', async () => {
  setScreenSize('phoneLandscape');
  const app = await renderRoute('/learn/violations');

  setScreenSize('phone');

  expect(app.getPathname()).toBe('/learn/violations');
});
