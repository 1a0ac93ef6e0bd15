import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { sizes, spacing } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Limits subtitle to this many lines. */
  subtitleLineCount?: number;
  /** Shorthand for a plain leading icon in the colour of title. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A string renders as a tertiary value. */
  trailing?: ReactNode;
  /** Rendered below subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = false,
  isDestructive = false,
  'aria-label': accessibleName,
}: ListRowProps) {
  const color = isDestructive ? 'error' : 'primary';
  const isLargeText = useIsLargeText();
  const trailingContent =
    typeof trailing === 'string' ? (
      <AppText variant="detail" color="tertiary" style={!isLargeText && styles.value}>
        {trailing}
      </AppText>
    ) : (
      trailing
    );
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant={subtitle ? 'rowTitle' : 'bodyMedium'} color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="subtitle" color="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {children}
        {isLargeText && trailingContent && (
          <View style={styles.stackedTrailing}>{trailingContent}</View>
        )}
      </View>
      {!isLargeText && trailingContent}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="tertiary" />}
    </>
  );

  if (onPress) {
    return (
      <PressableScale aria-label={accessibleName} onPress={() => onPress()} style={styles.row}>
        {content}
      </PressableScale>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.xs },
});
