import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { TextColor } from '../tokens';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: TextColor;
  label?: string;
}

export function Spinner({ size = 'small', color = 'action', label = 'Loading' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={colors.text[color]} />;
}
