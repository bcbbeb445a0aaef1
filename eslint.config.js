const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const { createImportZones } = require('./scripts/lint/import-zones');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const BROWSER_GLOBALS = [
  'window',
  'self',
  'document',
  'navigator',
  'location',
  'history',
  'screen',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'alert',
  'confirm',
  'prompt',
  'addEventListener',
  'removeEventListener',
  'innerWidth',
  'innerHeight',
  'devicePixelRatio',
  'matchMedia',
  'getComputedStyle',
  'createImageBitmap',
  'crypto',
  'DOMParser',
  'HTMLCanvasElement',
  'HTMLElement',
  'Image',
  'ImageData',
  'IntersectionObserver',
  'OffscreenCanvas',
  'ResizeObserver',
  'WebAssembly',
  'Worker',
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores(['.expo', 'android', 'artifacts', 'dist', 'ios']),
  expoConfig,
  {
    // TypeScript checks the same, without parsing every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/ban-ts-comment': 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.tsx', '{src,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: createImportZones(path.join(__dirname, 'src')) }],
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'It is not available on iOS and Android.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|flatMap|forEach|reduce|some|every|take|drop|toArray)$/]' +
            ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Iterator helpers are not available in every Hermes version. Spread the iterator into an array.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^on(Begin|Start|Update|Change|End|Finalize|Touches.+)$/]' +
            ' AssignmentExpression[left.type="Identifier"]',
          message: 'A gesture callback is a worklet, and gets a copy of each captured variable. Assign to a property.',
        },
        {
          selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
          message: 'iOS ignores it. Use accessibilityRole="adjustable".',
        },
        {
          selector: 'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
          message: 'The native Text ignores it. Use accessibilityLiveRegion or useAnnouncement.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The package index bundles every icon. Import from "lucide-react-native/icons/<name>".',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use "@/components/dialog".' },
          ],
          patterns: [{ group: ['node:*', '@test/*'], message: 'It is not part of the app bundle.' }],
        },
      ],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*-schema.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod$|-schema$',
              allowTypeImports: true,
              message: 'Zod 4 bundles every locale, so it checks content in tests only. The app uses "zod/v3".',
            },
          ],
        },
      ],
    },
  },
]);
