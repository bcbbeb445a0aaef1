import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

test('a tile of the grid opens its illustration, and Close returns to the grid', async () => {
  const app = await renderRoute('/library/gallery');
  expect(screen.getAllByRole('link')).toHaveLength(12);

  await userEvent.press(screen.getByRole('link', { name: 'SF6 interrupter' }));
  expect(screen.getByText(/A puffer interrupter makes its own gas blast/)).toBeOnTheScreen();

  await pressButton('Close');
  expect(app.getPathname()).toBe('/library/gallery');
});

test('only the active picture is exposed to a screen reader, with its labels', async () => {
  await renderRoute('/library/gallery/breaker');

  expect(screen.getAllByLabelText(/Labeled parts:/)).toHaveLength(1);
  expect(screen.getByLabelText(/^Dead-tank breaker\. Labeled parts: Terminal; Bushing/)).toBeOnTheScreen();
});

test.each([
  { id: 'line-entrance', buttonName: 'Previous illustration', expectedTitle: 'Cedar Ridge yard' },
  { id: 'step-touch-voltage', buttonName: 'Next illustration', expectedTitle: 'DC trip circuit' },
])('$buttonName turns the page and is disabled at the end', async ({ id, buttonName, expectedTitle }) => {
  await renderRoute(`/library/gallery/${id}`);

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('a labeled part opens its card, and Back returns to the same illustration', async () => {
  const app = await renderRoute('/library/gallery/line-entrance');
  await pressButton('Next illustration');

  await userEvent.press(screen.getByRole('link', { name: /^Density monitor/ }));
  expect(app.getPathname()).toBe('/components/sf6-density-monitor');

  act(() => router.back());
  expect(screen.getByRole('heading', { name: 'Dead-tank breaker' })).toBeOnTheScreen();
});

test('the caption can be hidden and shown', async () => {
  await renderRoute('/library/gallery/breaker');

  await pressButton('Hide caption');
  expect(screen.queryByRole('link', { name: '230 kV Circuit Breaker' })).not.toBeOnTheScreen();

  await pressButton('Show caption');
  expect(screen.getByRole('link', { name: '230 kV Circuit Breaker' })).toBeOnTheScreen();
});

test('an unknown id shows the not-found screen', async () => {
  await renderRoute('/library/gallery/unknown');

  expect(screen.getByText('Illustration not found')).toBeOnTheScreen();
});
