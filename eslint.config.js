import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A directory of src/ may import only the directories after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'data',
  'domain',
  'constants',
];

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: ['./App.js', ...APP_LAYERS.map((layer) => `./src/${layer}`)], from: './src/adapters' },
  {
    target: './src/adapters',
    from: ['./src/navigation', './src/screens', './src/components', './src/hooks', './src/stores'],
  },
  {
    target: ['./index.js', './App.js', './src', './console'],
    from: ['./functions/src', './scripts'],
  },
  { target: './functions', from: ['./src', './console', './scripts'] },
  { target: './functions/shared', from: './functions/src' },
  {
    target: [
      './index.js',
      './App.js',
      './src',
      './functions',
      './console',
      './scripts/*.js',
      './scripts/catalog',
    ],
    from: './dev',
  },
];

export default defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', '**/dist', 'functions/console-build']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'id-length': ['error', { exceptions: ['x', 'y', 'z'], properties: 'never' }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, which is slow and misreads export maps.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['console/**/*.{js,jsx}', 'dev/console/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: TEST_FILES,
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-standalone-expect': 'off',
    },
  },
]);
