jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  // The library's mock is a plain View, which a test could not tell from any other.
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
// FlashList renders only the rows that fit its measured size, and Jest has no layout engine.
require('@shopify/flash-list/jestSetup');
