import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, Icon, sizes, spacing } from '../../../../design-system';

interface RecordButtonProps {
  isRecording: boolean;
  isHeld: boolean;
  handlers: ViewProps;
}

export function RecordButton({ isRecording, isHeld, handlers }: RecordButtonProps) {
  const styles = useStyles();
  return (
    <View
      {...handlers}
      accessible
      role="button"
      aria-label={isRecording ? 'Send voice note' : 'Record a voice note'}
      hitSlop={spacing.sm}
      style={[styles.button, isHeld && styles.held]}
    >
      <Icon icon={isRecording && !isHeld ? ArrowUp : Mic} color="onAction" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.action,
    // The icon changes during a touch, so it must not be the touch's target.
    pointerEvents: 'box-only',
  },
  held: { transform: [{ scale: 1.25 }] },
}));
