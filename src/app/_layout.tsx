import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RouteChangeOverlay } from '@/components/navigation/route-change-overlay';
import { colors } from '@/components/theme';

export { RouteErrorScreen as ErrorBoundary } from '@/features/startup/route-error-screen';

/** The tabs lie under a route opened from a cold start, so Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background, card: colors.surface },
};

export default function RootLayout(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {/* From iOS 26, swipe-back starts anywhere by default, and would compete with sliders and pans. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }} />
      <RouteChangeOverlay />
    </ThemeProvider>
  );
}
