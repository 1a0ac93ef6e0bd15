import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextColor, type TextVariant } from '../tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors.text[color], textAlign: align }, style]}
    />
  );
}
