export { renderRouter } from 'expo-router/testing-library';

// The import above registers a Reanimated mock that breaks the bottom sheet. Reanimated runs in Jest without one.
jest.dontMock('react-native-reanimated');
