import { useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../tokens';
import { BottomBar } from './BottomBar';
import { useBottomInset } from './insets';

/** Leaves room for a field's error message between the caret and the keyboard. */
const CARET_CLEARANCE = 64;

interface FormScrollViewProps extends ScrollViewProps {
  /** Rendered in a BottomBar that stays above the keyboard. */
  footer?: ReactNode;
}

/** Scrolls the focused field above the keyboard. Includes the screen margin and a gap between children. */
export function FormScrollView({
  footer,
  contentContainerStyle,
  ...scrollProps
}: FormScrollViewProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? spacing.xl : bottomInset + spacing.md;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE + footerHeight}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      />
      {footer && (
        <KeyboardStickyView>
          <BottomBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
});
