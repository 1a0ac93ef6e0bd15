import { Dimensions } from 'react-native';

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

// The preset's fontScale of 2 would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
