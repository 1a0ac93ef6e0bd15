import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../tokens';

export const headerStyles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  wrapping: { flexWrap: 'wrap' },
  stackTitles: { flex: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  tabActions: { marginLeft: 'auto' },
  backButton: { marginRight: spacing.xs },
});
