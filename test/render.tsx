// This import must precede any module that loads Reanimated.
import { renderRouter } from './router-testing-library';

import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/features/startup/app-providers';

import { InMemoryStorage } from './in-memory-storage';
import { SCREEN_SIZES, type ScreenSizeName } from './screen-sizes';

beforeEach(() => setScreenSize('phone'));

/** Resizes the window, before or after rendering. Each test starts at `phone`. */
export function setScreenSize(sizeName: ScreenSizeName) {
  const metrics = { ...SCREEN_SIZES[sizeName], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

async function renderApp(routes: Parameters<typeof renderRouter>[0], initialUrl: string, storage: InMemoryStorage) {
  function Providers({ children }: { children: ReactNode }) {
    return <AppProviders storage={storage}>{children}</AppProviders>;
  }
  const result = renderRouter(routes, { initialUrl, wrapper: Providers });
  await advanceTime(0);
  return Object.assign(result, { storage });
}

/**
 * Cold-starts the app at `url` and resolves once the stores have hydrated. It switches Jest to fake timers.
 * To relaunch, call `unmount` on the result and render again with the same `storage`.
 */
export function renderRoute(url: string, storage = new InMemoryStorage()) {
  return renderApp('src/app', url, storage);
}

/** Like `renderRoute`, with `element` as the only route. */
export function renderWithProviders(element: ReactElement, storage = new InMemoryStorage()) {
  return renderApp(
    { _layout: () => <Stack screenOptions={{ headerShown: false }} />, index: () => element },
    '/',
    storage,
  );
}

/** Advances the fake timers, and applies the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
