import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { TextColor } from '../tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

/** A decorative icon: the enclosing control or adjacent text carries the accessible name. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  size = 20,
  color = 'primary',
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors.text[color]} />;
});
