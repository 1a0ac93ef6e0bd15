import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText, spacing, Spinner, useChangeAnnouncement } from '../../../design-system';
import { buildMessageRows, type MessageRow, type MessageRowSource } from './buildMessageRows';
import { ThreadEvent } from './ThreadEvent';
import { VirtualList } from '../VirtualList';

const bottomAnchor = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps<Item> extends MessageRowSource<Item> {
  /** Rows are recycled: give an element with local state a key. */
  renderItem: (item: Item) => ReactNode;
  hasOlder?: boolean;
  onLoadOlder?: () => void;
  /** Key of the first unread item; "New messages" renders above it, and the list mounts there. */
  unreadMarkerKey?: string;
  /** A new last item for which this returns true scrolls into view from any position. */
  isOwnItem?: (item: Item) => boolean;
  /** Returns the screen reader announcement for a new last item, or undefined for none. */
  getAnnouncement?: (item: Item) => string | undefined;
}

/** A chat list that starts at the bottom and follows new items while it is scrolled there. */
export function MessageList<Item>({
  items,
  getKey,
  getTimeMs,
  formatDay,
  renderItem,
  hasOlder = false,
  onLoadOlder,
  unreadMarkerKey,
  isOwnItem,
  getAnnouncement,
}: MessageListProps<Item>) {
  const listRef = useRef<FlashListRef<MessageRow<Item>>>(null);
  const rows = useMemo(
    () => buildMessageRows({ items, getKey, getTimeMs, formatDay }),
    [items, getKey, getTimeMs, formatDay],
  );
  const unreadIndex = rows.findIndex(row => row.key === unreadMarkerKey);
  const initialScrollIndex = useRef(unreadIndex >= 0 ? unreadIndex : undefined).current;
  const lastRow = rows[rows.length - 1];
  const ownLastKey = lastRow && isOwnItem?.(lastRow.item) ? lastRow.key : undefined;
  const initialOwnLastKey = useRef(ownLastKey).current;
  const isMotionReduced = useReducedMotion();
  const announcement = lastRow && getAnnouncement?.(lastRow.item);
  useChangeAnnouncement(announcement, announcement && lastRow?.key);

  useEffect(() => {
    if (ownLastKey !== undefined && ownLastKey !== initialOwnLastKey) {
      listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [ownLastKey, initialOwnLastKey, isMotionReduced]);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      initialScrollIndex={initialScrollIndex}
      keyExtractor={row => row.key}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.dayLabel !== undefined && (
            <AppText variant="detail" color="tertiary" align="center" style={styles.day}>
              {row.dayLabel}
            </AppText>
          )}
          {row.key === unreadMarkerKey && <ThreadEvent label="New messages" tone="info" />}
          {renderItem(row.item)}
        </View>
      )}
      maintainVisibleContentPosition={bottomAnchor}
      onStartReached={hasOlder ? onLoadOlder : undefined}
      onStartReachedThreshold={0.5}
      ListHeaderComponent={hasOlder ? OlderMessagesSpinner : undefined}
      keyboardDismissMode="interactive"
    />
  );
}

function OlderMessagesSpinner() {
  return (
    <View style={styles.spinner}>
      <Spinner label="Loading earlier messages" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm },
  spinner: { padding: spacing.md },
});
