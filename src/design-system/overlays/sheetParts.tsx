import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens';

/** Confines VoiceOver to the sheet. */
export function ModalContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Blocks touches on the screen behind the sheet. animatedIndex is -1 when closed and 0 when open. */
export function StaticBackdrop({
  animatedIndex,
  children,
}: BottomSheetBackdropProps & { children?: ReactNode }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

export function ClosingBackdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <StaticBackdrop {...props}>
      <Pressable tabIndex={-1} onPress={() => close()} style={StyleSheet.absoluteFill} />
    </StaticBackdrop>
  );
}

export function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.controlTrack,
  },
}));
