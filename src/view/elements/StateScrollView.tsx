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

interface StateScrollViewProps {
  /** The space between children. */
  gap?: number;
  children: ReactNode;
}

/** Scrolls any state of a screen that is not a list, within the screen's margins. */
export function StateScrollView({ gap, children }: StateScrollViewProps) {
  const paddingBottom = useContentBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
