const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

/** Each may import only those after it. */
const SOURCE_LAYERS = ['app', 'features', 'components', 'utils'];
/** The lowest features. Each may import only those before it. */
const BASE_FEATURES = ['catalog', 'station', 'scene'];

const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;
const FEATURE_IMPORT_PATTERN = /'@\/features\/([\w-]+)\//g;

/** Maps each feature to the features that its source files import. */
function readFeatureImports(featuresDirectory) {
  const features = readdirSync(featuresDirectory, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  return Object.fromEntries(
    features.map(({ name }) => {
      const directory = path.join(featuresDirectory, name);
      const importedFeatures = readdirSync(directory, { recursive: true })
        .filter((fileName) => SOURCE_FILE_PATTERN.test(fileName))
        .flatMap((fileName) => [
          ...readFileSync(path.join(directory, fileName), 'utf8').matchAll(FEATURE_IMPORT_PATTERN),
        ])
        .map((match) => match[1]);
      return [name, importedFeatures];
    }),
  );
}

function getTransitiveImports(importsByFeature, feature) {
  const reachedFeatures = new Set(importsByFeature[feature]);
  for (const reachedFeature of reachedFeatures) {
    for (const importedFeature of importsByFeature[reachedFeature] ?? []) reachedFeatures.add(importedFeature);
  }
  return reachedFeatures;
}

/** Says why `feature` must not import `otherFeature`, or returns undefined when it may. */
function findImportRestriction(importsByFeature, feature, otherFeature) {
  if (feature === otherFeature) return undefined;
  const baseIndex = BASE_FEATURES.indexOf(feature);
  if (baseIndex >= 0 && !BASE_FEATURES.slice(0, baseIndex).includes(otherFeature)) {
    return `"${feature}" is a lower layer than "${otherFeature}".`;
  }
  if (getTransitiveImports(importsByFeature, otherFeature).has(feature)) {
    return `"${otherFeature}" depends on "${feature}", so this import closes a cycle.`;
  }
  return undefined;
}

/** Zones for `import/no-restricted-paths`, generated so that a new feature is checked without being registered. */
function createImportZones(sourceDirectory) {
  const featuresDirectory = path.join(sourceDirectory, 'features');
  const importsByFeature = readFeatureImports(featuresDirectory);
  const features = Object.keys(importsByFeature);

  const layerZones = SOURCE_LAYERS.flatMap((layer, index) =>
    SOURCE_LAYERS.slice(0, index).map((higherLayer) => ({
      target: path.join(sourceDirectory, layer),
      from: path.join(sourceDirectory, higherLayer),
      message: `Imports run ${SOURCE_LAYERS.join(' -> ')}.`,
    })),
  );
  const featureZones = features.flatMap((feature) =>
    features.map((otherFeature) => ({
      target: path.join(featuresDirectory, feature),
      from: path.join(featuresDirectory, otherFeature),
      message: findImportRestriction(importsByFeature, feature, otherFeature),
    })),
  );
  return [...layerZones, ...featureZones.filter((zone) => zone.message)];
}

module.exports = { createImportZones, findImportRestriction };
