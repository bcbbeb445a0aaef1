import { renderRoute, setScreenSize } from '@test/render';

import { screen, userEvent } from '@testing-library/react-native';

import { createSceneCrashStorage } from '@test/scene-crash';
import { pressButton } from '@test/user-actions';

import { joinTags } from '@/features/station/join-tags';

import { tourStages } from './tour-stages';

const ROUTE = '/learn/tour';

async function selectStage(name: RegExp) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

test('Next visits every stage in order', async () => {
  await renderRoute(ROUTE);
  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  for (const { caption } of tourStages) {
    expect(screen.getByText(joinTags(caption))).toBeOnTheScreen();
    await pressButton('Next');
  }
  expect(screen.getByText('Tour complete')).toBeOnTheScreen();
});

test.each([
  [/^Take the quiz/, '/learn/quiz'],
  [/^Fault Simulator/, '/learn/faults'],
])('at the ending, %s leads to %s', async (buttonName, expectedPathname) => {
  const app = await renderRoute(ROUTE);
  await selectStage(/Grounding/);
  await pressButton('Next');
  await pressButton(buttonName);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('Back from the quiz skips the completed tour', async () => {
  const app = await renderRoute('/learn');
  await pressButton(/^Guided Tour/);
  await selectStage(/Grounding/);
  await pressButton('Next');
  await pressButton('Take the quiz');
  await pressButton('Go back');
  expect(app.getPathname()).toBe('/learn');
});

test('an unfinished tour resumes at its stage after a relaunch', async () => {
  const { storage, unmount } = await renderRoute(ROUTE);
  await selectStage(/Transformer/);
  unmount();
  await renderRoute('/learn', storage);
  await pressButton(/Resume at stage 5 of 11/);
  expect(screen.getByText('Stage 5 of 11')).toBeOnTheScreen();
});

test('a completed tour starts again at its first stage', async () => {
  const { storage, unmount } = await renderRoute(ROUTE);
  await selectStage(/Grounding/);
  await pressButton('Next');
  unmount();
  await renderRoute(ROUTE, storage);
  expect(screen.getByText('Stage 1 of 11')).toBeOnTheScreen();
});

test('a card opens from its stage and returns to it', async () => {
  const app = await renderRoute(ROUTE);
  await selectStage(/Transformer/);
  await pressButton(/^Load Tap Changer/);
  expect(app.getPathname()).toBe('/components/load-tap-changer');
  await pressButton('Go back');
  expect(screen.getByText('Stage 5 of 11')).toBeOnTheScreen();
});

test('rotation keeps the stage and its links', async () => {
  setScreenSize('tabletLandscape');
  await renderRoute(ROUTE);
  await pressButton('Next');
  setScreenSize('tablet');
  expect(screen.getByText('Stage 2 of 11')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Surge Arrester/ })).toBeOnTheScreen();
});

test('without 3D, the controls work beside the diagram', async () => {
  await renderRoute(ROUTE, createSceneCrashStorage());
  await selectStage(/Feeders/);
  await pressButton('Back');
  expect(screen.getByText('Stage 7 of 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Single-line diagram')).toBeOnTheScreen();
});
