import { Text, type TextProps, type TextStyle } from 'react-native';
import { scaleLineCount } from '../accessibility/textScale';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextColor, type TextVariant } from '../tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

/** numberOfLines grows with the system's text size, unless adjustsFontSizeToFit is set. */
export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  numberOfLines,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const lineCount =
    numberOfLines && !textProps.adjustsFontSizeToFit
      ? scaleLineCount(numberOfLines)
      : numberOfLines;
  return (
    <Text
      {...textProps}
      numberOfLines={lineCount}
      style={[typography[variant], { color: colors.text[color], textAlign: align }, style]}
    />
  );
}
