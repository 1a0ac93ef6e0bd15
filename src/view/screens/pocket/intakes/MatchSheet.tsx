import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { StockMatch } from '../../../../../contracts/pocket/models';
import { getLongestWord } from '../../../../../contracts/search';
import { MAX_ITEM_NAME_LENGTH } from '../../../../../contracts/shop/stock';
import {
  AppText,
  ListGroup,
  ListRow,
  ListSkeleton,
  SearchField,
  Sheet,
  spacing,
} from '../../../../design-system';
import { useActionQuery } from '../../../../hooks/data/useActionQuery';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useFormatter } from '../../../../hooks/useFormatter';
import { LoadableView } from '../../../elements/LoadableView';

interface MatchSheetProps {
  lineName: string;
  onSelect(match: StockMatch): void;
  onAddAsNew(): void;
  onClose(): void;
}

function MatchSearch({ lineName, onSelect, onAddAsNew }: Omit<MatchSheetProps, 'onClose'>) {
  const { formatQuantity } = useFormatter();
  // The whole name has already failed to match, so the search starts from one word of it.
  const [searchText, setSearchText] = useState(() => getLongestWord(lineName.split(' ')));
  const text = useDebouncedValue(searchText.trim());
  const matches = useActionQuery('searchStockMatches', { text }, { isMirrored: false });

  return (
    <>
      <AppText color="secondary">Which item is “{lineName}”?</AppText>
      <SearchField
        placeholder="Search by name or SKU"
        maxLength={MAX_ITEM_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <LoadableView
        loadable={matches}
        hasBanner={false}
        skeleton={<ListSkeleton rowCount={3} hasAvatars={false} style={styles.skeleton} />}
        empty={{
          illustration: 'search',
          title: text ? 'No item found' : 'Find the item',
          text: 'Type the start of its name or SKU.',
          action: { label: 'Add as a new item', onPress: onAddAsNew },
        }}
      >
        {items => (
          <ListGroup>
            {items.map(match => (
              <ListRow
                key={match.stockItemId}
                title={match.name}
                subtitle={match.sku}
                trailing={
                  match.onHandMilli !== undefined && `${formatQuantity(match.onHandMilli)} in stock`
                }
                onPress={() => onSelect(match)}
              />
            ))}
          </ListGroup>
        )}
      </LoadableView>
    </>
  );
}

export function MatchSheet({ onClose, ...searchProps }: MatchSheetProps) {
  return (
    <Sheet isVisible title="Match to an item" onClose={onClose}>
      <MatchSearch {...searchProps} />
    </Sheet>
  );
}

// The sheet and LoadableView each apply the screen margin.
const styles = StyleSheet.create({ skeleton: { marginHorizontal: -spacing.screen } });
