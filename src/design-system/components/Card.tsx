import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  if (onPress) {
    return <PressableScale {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />;
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
