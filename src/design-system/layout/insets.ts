import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../tokens';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState(state => state.isVisible);
}

/** Returns the distance that keeps a control clear of the bottom edge and the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + sizes.tabBar + spacing.md;
}
