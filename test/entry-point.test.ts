// These imports of the entry point require a development server and a native module.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

// A browser, Node and `expo export` all miss this crash: only React Native's `process` lacks emitWarning.
beforeEach(() => {
  jest.resetModules();
  Reflect.set(process, 'emitWarning', undefined);
});

test('the 3D renderer fails to load without the polyfills', () => {
  expect(() => jest.requireActual('@react-three/fiber/native')).toThrow('process.emitWarning is not a function');
});

test('the 3D renderer loads after the entry point', () => {
  jest.requireActual('../index');

  expect(jest.requireActual('@react-three/fiber/native')).toHaveProperty('Canvas');
});
