import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../design-system';
import { useContentBottomInset } from '../../hooks/useContentBottomInset';

interface ScreenScrollViewProps {
  /** The space between children. */
  gap?: number;
  children: ReactNode;
}

/** Scrolls a screen's content within its margins, clear of the tab bar or the home bar. */
export function ScreenScrollView({ gap, children }: ScreenScrollViewProps) {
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
