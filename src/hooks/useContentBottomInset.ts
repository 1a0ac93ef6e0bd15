import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useBottomInset, useTabBarInset } from '../design-system';

/** Returns the bottom padding of scrolling content: clear of the tab bar in a tab, else of the home bar. */
export function useContentBottomInset(): number {
  const tabBarInset = useTabBarInset();
  const bottomInset = useBottomInset();
  return use(BottomTabBarHeightContext) === undefined ? bottomInset : tabBarInset;
}
