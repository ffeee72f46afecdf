/* eslint-env jest */

// SafeAreaProvider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
