const resolveModule = require('react-native-worklets/jest/resolver');

// Metro loads gesture-handler through the `react-native` field of its package.json, and Jest through `main`. Babel
// cannot detect the worklets in that CommonJS build, so this resolver follows Metro.
function selectNativeEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = (request, options) =>
  resolveModule(
    request,
    request.startsWith('react-native-gesture-handler') ? { ...options, packageFilter: selectNativeEntry } : options,
  );
