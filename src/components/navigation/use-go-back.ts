import { useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. Unlike `router.back`, a second call closes no other screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
