import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens';

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Dims and scales while pressed. Allocates no animated value, because every list row mounts one. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: motion.pressOpacity },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
