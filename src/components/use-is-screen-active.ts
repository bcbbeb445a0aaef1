import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the enclosing screen is focused and `AppState` is `active`. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  return isFocused && isAppActive;
}
