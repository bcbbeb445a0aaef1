import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';
import { AppState } from 'react-native';

// Without initial metrics, SafeAreaProvider renders nothing until a native layout event, which Jest never sends.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 0, height: 0 },
    insets: { top: 0, left: 0, right: 0, bottom: 0 },
  },
}));

// Jest has no asset files and no GL, so the scene stays in its loading state. Playwright covers the drawn scene.
jest.mock('@/features/scene/model/load-station-model', () => ({
  loadStationModel: () => new Promise(() => undefined),
}));

AppState.currentState = 'active';

// React Native sets this at launch, and its Jest preset does not. Without it, expo-router applies a nested navigation
// after the screen's effects instead of before them, and so undoes their `setParams`.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });

// React reads the clock and captures a stack for each element. The preset's mock would record every read, and Jest
// raises the stack limit to 100 frames.
performance.now = Date.now;
Error.stackTraceLimit = 10;

// A test that expects an error log replaces the implementation: jest.spyOn(console, 'error').mockImplementation().
let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  jest
    .spyOn(console, 'error')
    .mockClear()
    .mockImplementation((...values) => errorMessages.push(format(...values)));
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`Unexpected console.error:\n${errorMessages.join('\n\n')}`);
});
