const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Each layer may import only the layers that follow it. */
const LAYERS = ['app', 'components', 'store', 'lib', 'constants'].map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports run one way: app → components → store → lib → constants.',
}));

const productionZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './e2e', './scripts'],
  message: 'Production code cannot import development code.',
};

const planZone = {
  target: [
    './src/lib/plan',
    './src/lib/activity',
    './src/store/planStore.ts',
    './src/components/plan',
    './src/components/checkIn',
  ],
  from: ['./src/lib/monitor', './src/store/monitorStore.ts', './src/components/monitor'],
  message: 'Monitor records never influence the plan.',
};

const packageRootImports = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito']
  .map((name) => ({ name, message: 'Import by subpath; the package root enlarges the bundle.' }))
  .concat({ name: 'react-native-chart-kit', message: 'Import /v2; the root draws null as 0.' });

const rawComponentImports = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'Modal', 'SafeAreaView', 'Alert'],
  message: 'Use the equivalent in src/components/ui.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone, planZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': ['error', { paths: packageRootImports }],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/components/ui/{AppText,Touchable,BottomSheet}.tsx'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...packageRootImports, rawComponentImports] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
