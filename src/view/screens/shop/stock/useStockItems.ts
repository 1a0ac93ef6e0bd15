import { useState } from 'react';
import { matchesStockSearch, type StockItem } from '../../../../../contracts/shop/stock';
import { useActionQuery } from '../../../../hooks/data/useActionQuery';
import { usePagedQuery, type PagedLoadable } from '../../../../hooks/data/useLiveQuery';
import { getStockItemsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { selectIsOnline } from '../../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../../shared/redux/hooks';

interface StockItems extends PagedLoadable<StockItem> {
  /** Why a search may lack matches: the server returned its limit, or the phone has only some items. */
  incompleteReason?: 'limit' | 'offline';
}

/** Lists the items in name order, or the matches of `text`. Offline, it searches the loaded items. */
export function useStockItems(text: string): StockItems {
  const { business } = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const isServerSearch = text !== '' && isOnline;
  const list = usePagedQuery(getStockItemsSource(business.id));
  const search = useActionQuery('searchStock', isServerSearch ? { text } : undefined, {
    isMirrored: false,
  });

  // The previous matches stay on screen while the next search loads.
  const [previousResult, setPreviousResult] = useState(search.data);
  const isLoadingSearch = isServerSearch && !search.data && !search.error;
  const result = isLoadingSearch ? previousResult : search.data;
  if (result !== previousResult) {
    setPreviousResult(result);
  }

  if (text === '') {
    return list;
  }
  const singlePage = { hasMore: false, loadMore: () => {} };
  if (isServerSearch) {
    const incompleteReason = result?.hasMore ? 'limit' : undefined;
    return { ...search, ...singlePage, data: result?.items, incompleteReason };
  }
  return {
    ...list,
    ...singlePage,
    data: list.data?.filter(item => matchesStockSearch(item, text)),
    incompleteReason: list.hasMore ? 'offline' : undefined,
  };
}
