import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ListSkeleton,
  radius,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '../../../../design-system';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { PaymentSplit } from './PaymentSplit';
import { ReceiptRow } from './ReceiptRow';
import { TakingsHero } from './TakingsHero';
import { useDayTakings } from './useDayTakings';

function TakingsSkeleton() {
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton height={236} borderRadius={radius.hero} />
      <Skeleton height={98} borderRadius={radius.card} />
      <Skeleton height={210} borderRadius={radius.card} style={styles.listSkeleton} />
    </SkeletonGroup>
  );
}

export function DayTakings({ date, isToday }: { date: string; isToday: boolean }) {
  const { takings, receipts } = useDayTakings(date);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !takings.isFetching) {
    setIsPulled(false);
  }

  function refreshTakings() {
    takings.retry();
    setIsPulled(true);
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
          refreshing={isPulled}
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

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  listSkeleton: { marginTop: 36 },
});
