// jest-expo otherwise replaces fetch with a stub, and the app could not reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const APP_PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'uuid',
];

const SHARED_SETUP_FILES = [
  '<rootDir>/dev/testing/setUpConnections.js',
  '<rootDir>/dev/testing/setUpPropertyTests.js',
];

const appProject = {
  displayName: 'app',
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/src/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${APP_PACKAGES_TO_TRANSFORM.join('|')})`],
  setupFilesAfterEnv: [...SHARED_SETUP_FILES, '<rootDir>/dev/testing/setUpAppTests.js'],
};

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/(console|dev|functions|scripts)/**/*.test.js'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  setupFilesAfterEnv: SHARED_SETUP_FILES,
};

export default {
  projects: [appProject, nodeProject],
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
};
