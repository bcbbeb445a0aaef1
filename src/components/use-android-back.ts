import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android's back button call `onClose` instead of leaving the screen, while `isOpen` and the screen is focused.
 * The overlay that opened last handles the press.
 */
export function useAndroidBack(isOpen: boolean, onClose: () => void): void {
  const isFocused = useIsFocused();
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isFocused]);
}
