import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens';
import { useBottomInset, useIsKeyboardVisible } from './insets';

/** The action area at the bottom of a stack screen. Children stack in a column. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : bottomInset;
  return <View {...viewProps} style={[styles.bar, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
