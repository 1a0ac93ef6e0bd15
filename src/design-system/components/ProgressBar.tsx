import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { radius, type TextColor } from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Accessible name. */
  label: string;
  color?: TextColor;
}

export function ProgressBar({ progress, label, color = 'action' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.text[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill },
}));
