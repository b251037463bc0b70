/* global jest */
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// The real sheet looks up its list's native view, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
