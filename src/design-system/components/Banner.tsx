import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility/announcements';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  action?: ButtonAction;
  /** Puts title above text, where they otherwise share a paragraph. The default with an action. */
  isCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  text,
  action,
  isCard = Boolean(action),
  style,
}: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'info' ? undefined : [title, text].filter(Boolean).join(' '));
  const message = isCard ? (
    <>
      {Boolean(title) && <AppText variant="rowTitle">{title}</AppText>}
      {Boolean(text) && (
        <AppText variant="subtitle" color="secondary">
          {text}
        </AppText>
      )}
    </>
  ) : (
    <AppText variant="subtitle" color={tone}>
      {Boolean(title) && (
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
      )}
      {title && text ? ` ${text}` : text}
    </AppText>
  );

  return (
    <View
      style={[styles.banner, isCard && styles.card, { backgroundColor: colors.fill[tone] }, style]}
    >
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.row}>
        {icon && <Icon icon={icon} color={tone} />}
        <View style={styles.message}>{message}</View>
      </View>
      {action && <Button {...action} variant="secondary" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.tile },
  card: { gap: spacing.md, paddingVertical: 14, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: 10 },
  message: { flex: 1, gap: 2 },
});
