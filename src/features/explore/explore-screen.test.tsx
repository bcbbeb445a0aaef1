import { renderRoute, advanceTime, setScreenSize } from '@test/render';

import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@test/user-actions';

async function openFilters() {
  setScreenSize('tabletLandscape');
  await renderRoute('/');
}

async function locateComponent(componentId: string) {
  act(() => router.navigate(`/?componentId=${componentId}`));
  await advanceTime(0);
}

async function hideGenerator() {
  await openFilters();
  await pressButton('Auxiliary Power, 5 of 5 shown');
  await userEvent.press(screen.getByRole('switch', { name: 'Standby Generator' }));
}

test('beneath a linked screen, Explore renders only once it is focused', async () => {
  await renderRoute('/about');
  expect(screen.queryByText('X-Ray', { includeHiddenElements: true })).not.toBeOnTheScreen();

  await pressButton('Go back');

  expect(screen.getByRole('switch', { name: 'X-Ray' })).toBeOnTheScreen();
});

test('hiding one component puts its category in the mixed state', async () => {
  await hideGenerator();
  expect(screen.getByRole('checkbox', { name: 'Auxiliary Power' })).toBePartiallyChecked();
});

test('turning a mixed category on shows all of its components', async () => {
  await hideGenerator();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Auxiliary Power' }));
  expect(screen.getByText('49 of 49 components shown')).toBeOnTheScreen();
});

test('with everything hidden, the scene says so', async () => {
  await openFilters();
  await pressButton('Hide all');
  expect(screen.getByText('Everything is hidden')).toBeOnTheScreen();
});

test('locating a hidden component shows it again', async () => {
  await hideGenerator();
  await locateComponent('standby-generator');
  expect(screen.getByRole('switch', { name: 'Standby Generator' })).toBeChecked();
});

test('locating an unknown id names it in a message', async () => {
  await renderRoute('/?componentId=cooling-tower');
  expect(screen.getByText('“cooling-tower” is not in this substation')).toBeOnTheScreen();
});

test('the component list is reachable while the 3D view works', async () => {
  const app = await renderRoute('/');
  await pressButton('All components');
  expect(app.getPathname()).toBe('/components');
});

test('hiding the selected component clears the selection', async () => {
  setScreenSize('tabletLandscape');
  await renderRoute('/?componentId=standby-generator');
  await pressButton('Hide all');

  // A portrait phone shows its toolbar only while nothing is selected.
  await pressButton('Close filters');
  setScreenSize('phone');
  expect(screen.getByRole('button', { name: 'Reset camera' })).toBeOnTheScreen();
});
