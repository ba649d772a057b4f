import 'react-native-gesture-handler/jestSetup.js';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders rows only into a measured viewport, and its own Jest setup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 2400 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 80 }),
  };
});

const EXPECTED_ERRORS = [
  // Responses from the emulators update components between a test's steps.
  'not wrapped in act(',
  // ReanimatedSwipeable logs this under the Reanimated mock.
  'Some of the callbacks in the gesture are worklets',
];
const logError = console.error;
console.error = (message, ...details) => {
  if (!EXPECTED_ERRORS.some((text) => String(message).includes(text)))
    logError(message, ...details);
};

configure({ asyncUtilTimeout: 30_000 });
