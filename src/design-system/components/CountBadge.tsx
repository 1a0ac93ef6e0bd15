import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens';
import { AppText } from './AppText';
import { formatCappedCount } from './countDisplay';

/** An `alert` badge overlaps a tab's icon, which a larger one would hide. */
const MAX_ALERT_FONT_SCALE = 1.4;

interface CountBadgeProps {
  count: number;
  variant?: 'action' | 'alert';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when count is 0. */
export function CountBadge({ count, variant = 'action', style }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <AppText
        variant="tab"
        color={variant === 'action' ? 'onAction' : 'onHero'}
        maxFontSizeMultiplier={variant === 'alert' ? MAX_ALERT_FONT_SCALE : undefined}
      >
        {formatCappedCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  action: { backgroundColor: colors.action },
  alert: { backgroundColor: colors.solidDanger },
}));
