import { advanceTime, renderRoute } from '@test/render';

import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { pressButton } from '@test/user-actions';

let backHandlers;

beforeEach(() => {
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** Android asks the newest handler first, and leaves the app if none returns true. iOS has only the screen's button. */
async function goBack(iosButtonName = 'Go back') {
  if (Platform.OS === 'ios') return pressButton(iosButtonName);
  act(() => void expect([...backHandlers].reverse().some((handlePress) => handlePress())).toBe(true));
  await advanceTime(0);
}

test('after Locate in 3D, Back closes the card and then returns to where the user came from', async () => {
  const app = await renderRoute('/components/recloser');
  await pressButton('Locate in 3D');

  await goBack('Close card');
  expect(app.getPathname()).toBe('/');
  await goBack();

  expect(app.getPathname()).toBe('/components/recloser');
});

test('Back undoes two uses of Locate in 3D in turn', async () => {
  const app = await renderRoute('/components/recloser');
  await pressButton('Locate in 3D');
  await goBack('Close card');
  act(() => router.navigate('/components/surge-arrester'));
  await pressButton('Locate in 3D');
  await goBack('Close card');

  for (const expectedPathname of ['/components/surge-arrester', '/', '/components/recloser']) {
    await goBack();
    expect(app.getPathname()).toBe(expectedPathname);
  }
});

test('an earlier Locate in 3D does not change the tab to which Back returns', async () => {
  const app = await renderRoute('/components/recloser');
  await pressButton('Locate in 3D');
  await userEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  act(() => router.navigate('/components/surge-arrester'));
  await pressButton('Locate in 3D');

  await pressButton('Go back');
  await goBack();

  expect(app.getPathname()).toBe('/saved');
});
