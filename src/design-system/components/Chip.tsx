import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that runs an action. */
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'secondary';
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
