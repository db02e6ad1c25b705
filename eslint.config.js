const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Layers of `src/`, highest first. A layer imports only from its own entry and from later ones. */
const LAYERS = [
  ['shell'],
  ['screens'],
  ['features'],
  ['navigation'],
  ['hooks'],
  ['store'],
  ['ui'],
  ['theme', 'i18n'],
  ['services'],
  ['lib'],
];

const FEATURES = [
  'home',
  'places',
  'itineraries',
  'plans',
  'events',
  'map',
  'weather',
  'share',
  'settings',
  'today',
  'practical',
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point down the layer list.',
  })),
  ...[...FEATURES, 'common'].map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [...new Set([`./${feature}`, './common'])],
    message: 'Move code that two features share to features/common.',
  })),
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'The product imports no development code.',
  },
];

const barrelImports = ['@expo/vector-icons', 'date-fns', 'date-fns/locale', 'date-fns-tz', '@turf/turf'].map(
  (name) => ({
    name,
    message: 'Metro does not tree-shake: import the subpath or subpackage.',
  }),
);

const hermesGaps = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'assets/guide', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: ['node:*'] }],
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-globals': ['error', 'Buffer'],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: ['node:*', 'react', 'react-native*', '@react-native*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    // Jest evaluates mock factories before imports, so they load modules with require().
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
