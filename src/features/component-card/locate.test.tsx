import { renderRoute } from '@test/render';

import { screen, userEvent } from '@testing-library/react-native';

import { createSceneCrashStorage } from '@test/scene-crash';
import { pressButton } from '@test/user-actions';

test('Back leads from the located device through its card and the tour stage to the Learn tab', async () => {
  const app = await renderRoute('/learn');
  await pressButton(/Guided Tour/);
  await pressButton('Next');
  await pressButton(/^Surge Arrester/);
  await pressButton('Locate in 3D');
  expect(app.getPathname()).toBe('/');

  await pressButton('Go back');
  expect(app.getPathname()).toBe('/components/surge-arrester');
  await pressButton('Go back');
  expect(screen.getByText('Stage 2 of 11')).toBeOnTheScreen();
  await pressButton('Go back');
  expect(app.getPathname()).toBe('/learn');
});

test('a visit to another tab removes Back from Explore', async () => {
  await renderRoute('/components/recloser');
  await pressButton('Locate in 3D');

  await userEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Explore' }));

  expect(screen.queryByRole('button', { name: 'Go back' })).not.toBeOnTheScreen();
});

test('a card does not offer Locate in 3D while the 3D view is unavailable', async () => {
  await renderRoute('/components/recloser', createSceneCrashStorage());

  expect(screen.queryByRole('button', { name: 'Locate in 3D' })).not.toBeOnTheScreen();
});
