import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../tokens';

/** Leaves room for a field's error message between the caret and the keyboard. */
const CARET_CLEARANCE = 64;

/** Scrolls the focused field above the keyboard. Includes the screen margin and a gap between children. */
export function FormScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
