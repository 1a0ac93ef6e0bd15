import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Avatar, brandColors, motion, radius } from '../../../design-system';

const HALO_RATIO = 1.52;

function Halo() {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (!isMotionReduced) {
      scale.set(withRepeat(withTiming(0.86, { duration: motion.pulseMs }), -1, true));
    }
  }, [isMotionReduced, scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
    </Animated.View>
  );
}

interface CallerAvatarProps {
  name: string;
  size: number;
  isRinging: boolean;
}

export function CallerAvatar({ name, size, isRinging }: CallerAvatarProps) {
  const haloSize = size * HALO_RATIO;
  return (
    <View style={[styles.container, { width: haloSize, height: haloSize }]}>
      {isRinging && <Halo />}
      <Avatar name={name} size={size} tone="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: brandColors.heroFill,
  },
  outerCircle: { top: 0, right: 0, bottom: 0, left: 0, opacity: 0.45 },
  innerCircle: { top: '9%', right: '9%', bottom: '9%', left: '9%' },
});
