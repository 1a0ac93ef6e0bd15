import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes, type TextColor } from '../tokens';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';

const iconColors = {
  secondary: 'primary',
  primary: 'onAction',
  plain: 'tertiary',
  hero: 'onHero',
  danger: 'onHero',
  success: 'onHero',
  gold: 'onGold',
} satisfies Record<string, TextColor>;

interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled'> {
  icon: LucideIcon;
  /** Accessible name. */
  label: string;
  variant?: keyof typeof iconColors;
  /** Diameter in points. */
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.touchTarget,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  const color = iconColors[variant];
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size, borderRadius: size / 2 },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon icon={icon} size={Math.round(size * 0.45)} color={color} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.action },
  plain: { backgroundColor: colors.transparent },
  hero: { backgroundColor: colors.heroFill },
  danger: { backgroundColor: colors.solidDanger },
  success: { backgroundColor: colors.solidSuccess },
  gold: { backgroundColor: colors.gold },
  disabled: { opacity: 0.45 },
}));
