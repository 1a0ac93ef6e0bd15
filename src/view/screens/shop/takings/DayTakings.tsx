import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListSkeleton, SectionHeader, spacing } from '../../../../design-system';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { PaymentSplit } from './PaymentSplit';
import { ReceiptRow } from './ReceiptRow';
import { TakingsHero } from './TakingsHero';
import { TakingsSkeleton } from './TakingsSkeleton';
import { useDayTakings } from './useDayTakings';

export function DayTakings({ date, isToday }: { date: string; isToday: boolean }) {
  const { takings, receipts } = useDayTakings(date);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !takings.isFetching) {
    setIsRefreshing(false);
  }

  function refreshTakings() {
    takings.retry();
    setIsRefreshing(true);
  }

  const placeholder =
    receipts.data === undefined ? (
      <LoadableView loadable={receipts} skeleton={<ListSkeleton rowCount={3} />}>
        {() => null}
      </LoadableView>
    ) : (
      <EmptyState
        illustration="receipts"
        title={isToday ? 'No sales yet today' : 'No sales on this day'}
        text={isToday ? 'Receipts show up here as you sell.' : undefined}
      />
    );

  return (
    <LoadableView loadable={takings} skeleton={<TakingsSkeleton />}>
      {dayTakings => (
        <GroupedList
          items={receipts.data ?? []}
          renderRow={receipt => <ReceiptRow receipt={receipt} />}
          hasMore={receipts.hasMore}
          onLoadMore={receipts.loadMore}
          refreshing={isRefreshing}
          onRefresh={refreshTakings}
          ListEmptyComponent={placeholder}
          ListHeaderComponent={
            <>
              <View style={styles.summary}>
                <TakingsHero takings={dayTakings} isToday={isToday} />
                {dayTakings.receiptCount > 0 && <PaymentSplit takings={dayTakings} />}
              </View>
              {dayTakings.receiptCount > 0 && <SectionHeader title="Receipts" />}
            </>
          }
        />
      )}
    </LoadableView>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
