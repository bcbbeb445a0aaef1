const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * These resolve to their `react-native` entry, as in Metro. The worklets in the CommonJS builds of the first two do not
 * compile correctly. Reanimated would load twice, because expo-router's testing library loads its source.
 */
const SOURCE_MODULES = ['@gorhom/bottom-sheet', 'react-native-gesture-handler', 'react-native-reanimated'];

function selectReactNativeEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = function resolveModule(request, options) {
  const isSourceModule = SOURCE_MODULES.some((name) => request.startsWith(name));
  return resolveWithWorklets(request, isSourceModule ? { ...options, packageFilter: selectReactNativeEntry } : options);
};
