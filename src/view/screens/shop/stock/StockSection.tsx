import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ITEM_NAME_LENGTH } from '../../../../../contracts/shop/stock';
import { AppText, SearchField, spacing, type EmptyStateProps } from '../../../../design-system';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { OfflineBanner } from '../../../elements/OfflineBanner';
import { StockRow } from './StockRow';
import { StockSkeleton } from './StockSkeleton';
import { useStockItems } from './useStockItems';

const NO_ITEMS: EmptyStateProps = {
  illustration: 'stock',
  title: 'No stock yet',
  text: 'Scan a delivery note in Pocket, and its items show up here.',
};

const NO_MATCHES: EmptyStateProps = {
  illustration: 'search',
  title: 'No item found',
  text: 'Try its SKU, or the start of any word in its name.',
};

const INCOMPLETE_TEXTS = {
  limit: 'These are the closest matches. Type more to narrow them down.',
  offline: 'Only the items saved on this phone were searched.',
};

export function StockSection() {
  const [searchText, setSearchText] = useState('');
  const activeSearch = useDebouncedValue(searchText.trim());
  const stock = useStockItems(activeSearch);

  return (
    <>
      <OfflineBanner loadable={stock} />
      <View style={styles.controls}>
        <SearchField
          placeholder="Search by name or SKU"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_ITEM_NAME_LENGTH}
        />
        {stock.incompleteReason && (
          <AppText variant="detail" color="tertiary" style={styles.note}>
            {INCOMPLETE_TEXTS[stock.incompleteReason]}
          </AppText>
        )}
      </View>
      <LoadableView
        loadable={stock}
        hasBanner={false}
        skeleton={<StockSkeleton />}
        empty={activeSearch ? NO_MATCHES : NO_ITEMS}
      >
        {items => (
          <GroupedList
            key={activeSearch}
            items={items}
            renderRow={item => <StockRow item={item} />}
            hasMore={stock.hasMore}
            onLoadMore={stock.loadMore}
          />
        )}
      </LoadableView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
