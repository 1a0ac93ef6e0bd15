import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { sizes, spacing, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Limits subtitle to this many lines. */
  subtitleLineCount?: number;
  /** Shorthand for a plain leading icon in the colour of title. */
  icon?: LucideIcon;
  /** Draws icon on a tile of this tone. Large text needs the width, so it gets the plain icon. */
  iconTone?: Tone;
  leading?: ReactNode;
  /** A string renders as a tertiary value. With large text, it moves below the texts. */
  trailing?: ReactNode;
  /** A small control or icon that stays at the trailing edge. */
  accessory?: ReactNode;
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
  iconTone,
  leading,
  trailing,
  accessory,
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
      {icon &&
        (iconTone && !isLargeText ? (
          <IconTile icon={icon} tone={iconTone} />
        ) : (
          <Icon icon={icon} color={iconTone ?? color} />
        ))}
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
      {accessory}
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
