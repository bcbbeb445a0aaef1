const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** The worklets in these modules' CommonJS builds do not compile correctly. Metro uses their `react-native` entry. */
const SOURCE_MODULES = ['@gorhom/bottom-sheet', 'react-native-gesture-handler'];

function selectReactNativeEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = function resolveModule(request, options) {
  const isSourceModule = SOURCE_MODULES.some((name) => request.startsWith(name));
  return resolveWithWorklets(request, isSourceModule ? { ...options, packageFilter: selectReactNativeEntry } : options);
};
