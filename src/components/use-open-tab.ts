import { router, useNavigation, type Href } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that shows a tab route from any screen, closing the stacked screens. Use it instead of
 * `router.push` or `router.navigate`, which mount a second copy of the tabs when called from a stacked screen.
 */
export function useOpenTab(): (href: Href) => void {
  const navigation = useNavigation();
  return useCallback(
    (href) => {
      if (navigation.getState()?.type === 'stack') router.dismissTo(href);
      else router.navigate(href);
    },
    [navigation],
  );
}
