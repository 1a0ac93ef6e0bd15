import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  // The outer row keeps the fill as wide as the label in both row and column parents.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.badge, { backgroundColor: colors.fill[tone] }]}>
        {icon && <Icon icon={icon} size={12} color={tone} />}
        <AppText variant="badge" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  badge: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
