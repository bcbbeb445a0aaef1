// React Native sets this at launch, and its Jest preset does not. Without it, expo-router applies a nested navigation
// after the screen's effects instead of before them, and so undoes their `setParams`. Import it before expo-router.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
