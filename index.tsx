import '@expo/metro-runtime';
import '@/features/startup/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/features/startup/app-providers';
import { checkContentCounts } from '@/features/startup/content-counts';

// Fast Refresh updates the route context only if this component is exported.
export function App(): ReactElement {
  return (
    <AppProviders storage={AsyncStorage}>
      <ExpoRoot context={require.context('./src/app')} />
    </AppProviders>
  );
}

if (__DEV__) checkContentCounts();
void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
