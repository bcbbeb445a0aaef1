import { advanceTime, renderWithProviders } from '@test/render';

import { screen } from '@testing-library/react-native';

import { Button } from '@/components/button';
import { useIsScreenActive } from '@/components/use-is-screen-active';
import { setAppState } from '@test/app-state';
import { pressButton } from '@test/user-actions';

import { CRASH_MARKER_KEY, useSceneStatus } from './scene-status-store';
import { SceneUnavailable } from './scene-unavailable';
import { CONTEXT_TIMEOUT_MS, useSurfaceStart } from './use-surface-start';

const UNAVAILABLE_TITLE = '3D view unavailable on this device';

/** A surface that never gets a context, unless the test reports it as drawn. */
function PendingSurface() {
  const { setPhase } = useSurfaceStart(useIsScreenActive());
  if (!useSceneStatus().isAvailable) return <SceneUnavailable message="Use the list." />;
  return <Button label="Draw" onPress={() => setPhase('drawn')} />;
}

test('the crash marker is stored while the surface starts', async () => {
  const { storage } = await renderWithProviders(<PendingSurface />);
  await advanceTime(0);
  expect(await storage.getAllKeys()).toEqual([CRASH_MARKER_KEY]);
});

test('the first frames clear the crash marker', async () => {
  const { storage } = await renderWithProviders(<PendingSurface />);
  await pressButton('Draw');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('leaving the app during the start clears the crash marker', async () => {
  const { storage } = await renderWithProviders(<PendingSurface />);
  await setAppState('background');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('without a context, the timeout makes the view unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderWithProviders(<PendingSurface />);
  await advanceTime(0);
  await advanceTime(CONTEXT_TIMEOUT_MS);
  expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
});

test('time in the background does not count toward the timeout', async () => {
  await renderWithProviders(<PendingSurface />);
  await setAppState('background');
  await advanceTime(2 * CONTEXT_TIMEOUT_MS);
  expect(screen.queryByText(UNAVAILABLE_TITLE)).toBeNull();
});
