import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors, fonts } from '@/components/theme';
import { ToastHost } from '@/components/toast/toast-host';
import { NoteEditorHost } from '@/features/notes/note-editor';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

import { useStoreProviders } from './use-store-providers';

const FONT_ASSETS = {
  [fonts.regular]: IBMPlexSans_400Regular,
  [fonts.medium]: IBMPlexSans_500Medium,
  [fonts.semibold]: IBMPlexSans_600SemiBold,
  [fonts.mono]: IBMPlexMono_500Medium,
};

/** Renders `children`, and hides the splash screen, once the fonts have loaded and the stores have hydrated. */
export function AppProviders({ storage, children }: { storage: KeyValueStorage; children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storeProviders = useStoreProviders(storage);
  const isReady = storeProviders !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const content = (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
      <NoteEditorHost />
      <ToastHost />
    </SafeAreaProvider>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      {isReady && storeProviders.reduce((tree, wrapChildren) => wrapChildren(tree), content)}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
