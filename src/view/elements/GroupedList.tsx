import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedRow, spacing, Spinner } from '../../design-system';
import { selectIsOnline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { useContentBottomInset } from '../../hooks/useContentBottomInset';
import { VirtualList } from './VirtualList';

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onRefresh' | 'refreshing'
> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  hasMore?: boolean;
  onLoadMore?(): void;
}

/** A new first row must appear at the top, not above the visible area. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A virtualized list that looks like one card and loads further pages at its end. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  hasMore = false,
  onLoadMore,
  ...listProps
}: GroupedListProps<Item>) {
  const isOnline = useAppSelector(selectIsOnline);
  const paddingBottom = useContentBottomInset();
  return (
    <VirtualList
      {...listProps}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      onEndReached={onLoadMore}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      ListFooterComponent={
        hasMore && isOnline ? (
          <View style={styles.footer}>
            <Spinner label="Loading more" />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
