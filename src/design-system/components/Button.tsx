import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing, type TextColor } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const labelColors = {
  primary: 'onAction',
  secondary: 'primary',
  danger: 'onHero',
  dangerOutline: 'error',
  gold: 'onGold',
  text: 'action',
} satisfies Record<string, TextColor>;

/** The button that a banner, section header or empty state offers. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof labelColors;
  size?: 'small' | 'large';
  isDisabled?: boolean;
  /** Accessible name, where label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = labelColors[variant];
  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={size === 'large' ? 20 : 18} color={color} />
      )}
      <AppText
        variant={size === 'large' ? 'rowTitle' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    // Every variant has a border, so that buttons in a row are equally tall with large text.
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  large: { minHeight: sizes.control, paddingHorizontal: 18, borderRadius: radius.control },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radius.tile },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  danger: { backgroundColor: colors.solidDanger },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.border },
  gold: { backgroundColor: colors.gold },
  text: { paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
