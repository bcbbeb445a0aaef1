const { availableParallelism } = require('node:os');

/** A worker that renders routes needs over 1 GB of memory. */
const MAX_WORKER_COUNT = 4;
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native(?!/babel-preset)',
  'expo',
  '@expo',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
  'property-graph',
  'three',
  'uuid',
];

function createProject(platform, options) {
  const [transformer, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN];
  // Tests run the React Compiler's output, as the app does.
  const babelTransform = [transformer, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '/node_modules/three/': '<rootDir>/test/esbuild-transformer.js',
      [SOURCE_PATTERN]: babelTransform,
      '\\.mjs$': babelTransform,
      '\\.glb$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/artifacts/', '<rootDir>/dist/'],
    // Jest's sandbox makes each read of a global slow, and the geometry code reads these in its inner loops.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
    ...options,
  };
}

const nativeOptions = {
  resolver: '<rootDir>/test/jest-resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
};

// Tests that render (*.test.tsx) run under both phone presets. Logic tests (*.test.ts) run once.
module.exports = {
  // Jest's default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 120_000,
  projects: [
    createProject('ios', { ...nativeOptions, testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'] }),
    createProject('android', { ...nativeOptions, testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'] }),
    createProject('node', { testMatch: ['<rootDir>/{scripts,plugins}/**/*.test.ts'] }),
  ],
};
