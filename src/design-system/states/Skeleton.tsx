import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { motion, radius } from '../tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape. Wrap a set of them in a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: motion.pulseMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its children with one animation and exposes them as one "Loading" element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}
