import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, PressableScale, spacing, useIsLargeText } from '../../design-system';
import { formatCount } from '../../shared/utils/formatText';

interface ChatRowProps {
  avatar: ReactNode;
  title: string;
  preview: string;
  timeLabel?: string;
  unreadCount: number;
  onPress(): void;
  /** Rendered below the preview. */
  children?: ReactNode;
}

/** A row of a list of conversations or chats. */
export function ChatRow({
  avatar,
  title,
  preview,
  timeLabel,
  unreadCount,
  onPress,
  children,
}: ChatRowProps) {
  const isUnread = unreadCount > 0;
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      accessibilityHint={isUnread ? formatCount(unreadCount, 'unread message') : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {avatar}
      <View style={styles.body}>
        <View style={!isLargeText && styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={!isLargeText && styles.text}>
            {title}
          </AppText>
          <AppText variant="detail" color="tertiary">
            {timeLabel}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'bodyMedium' : 'body'}
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
        {children}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
