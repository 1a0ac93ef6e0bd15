import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, radius, sizes, spacing } from '../tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const THUMB_TRAVEL = 16;

interface ToggleProps {
  /** Accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Draws the switch in a tinted pill beside this text. */
  caption?: string;
  /** Replaces the thumb with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Toggle({ label, isOn, onChange, caption, isLoading = false }: ToggleProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));
  const pillStyle = [styles.pill, isOn && styles.pillOn];

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onChange(!isOn)}
      style={[styles.target, caption !== undefined && pillStyle]}
    >
      {caption !== undefined && (
        <AppText variant="label" color={isOn ? 'success' : 'secondary'}>
          {caption}
        </AppText>
      )}
      <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
        {isLoading ? (
          <Spinner color="onHero" />
        ) : (
          <Animated.View style={[styles.thumb, thumbPosition]} />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  pill: {
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill.neutral,
  },
  pillOn: { backgroundColor: colors.fill.success },
  track: {
    justifyContent: 'center',
    width: 40,
    height: 24,
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlTrack,
  },
  trackOn: { backgroundColor: colors.solidSuccess },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.white },
}));
