import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { radius, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { getInitials, getNameTone } from './nameDisplay';

interface AvatarProps {
  name: string;
  size?: number;
  /** Replaces the initials. */
  icon?: LucideIcon;
  /** A small icon on the lower corner, such as a conversation's channel. */
  badgeIcon?: LucideIcon;
  /** Defaults to a tone derived from name. 'gold' suits a HeroGradient. */
  tone?: Tone | 'gold';
}

export function Avatar({
  name,
  size = 46,
  icon,
  badgeIcon,
  tone = getNameTone(name),
}: AvatarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const initials = getInitials(name);
  const color = tone === 'gold' ? 'onGold' : tone;
  const backgroundColor = tone === 'gold' ? colors.gold : colors.fill[tone];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {icon || initials === '' ? (
        <Icon icon={icon ?? User} size={size * 0.46} color={color} />
      ) : (
        <AppText
          variant="rowTitle"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.46 }}
        >
          {initials}
        </AppText>
      )}
      {badgeIcon && (
        <View style={[styles.circle, styles.badge]}>
          <Icon icon={badgeIcon} size={12} color="secondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
