import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../design-system';
import { useContentBottomInset } from '../../elements/StateScrollView';

export function DetailScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useContentBottomInset();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
