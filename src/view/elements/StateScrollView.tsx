import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, useBottomInset, useTabBarInset } from '../../design-system';

/** Returns the bottom padding of scrolling content: clear of the tab bar in a tab, else of the home bar. */
export function useContentBottomInset(): number {
  const tabBarInset = useTabBarInset();
  const bottomInset = useBottomInset();
  return use(BottomTabBarHeightContext) === undefined ? bottomInset : tabBarInset;
}

/** Holds a skeleton, an empty state or an error state, and scrolls it at large text sizes. */
export function StateScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useContentBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
