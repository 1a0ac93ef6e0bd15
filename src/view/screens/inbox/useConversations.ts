import { useEffect } from 'react';
import { parseCustomerSearch } from '../../../../contracts/inbox/customerSearch';
import type { Conversation } from '../../../../contracts/inbox/models';
import { getLongestWord } from '../../../../contracts/search';
import { usePagedQuery, type PagedLoadable } from '../../../hooks/data/useLiveQuery';
import {
  getAssignedConversationsSource,
  getConversationsSource,
  getCustomerSearchSource,
  getWaitingConversationsSource,
} from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';

export type InboxFilter = 'all' | 'needsPerson' | 'mine';

const MIN_VISIBLE_MATCH_COUNT = 10;

/** Lists the conversations of `filter`. A search covers all conversations, or offline the stored ones. */
export function useConversations(
  filter: InboxFilter,
  searchText: string,
): PagedLoadable<Conversation> {
  const { business, user } = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const searchWords = parseCustomerSearch(searchText);
  const isSearching = searchWords.length > 0;
  const isServerSearch = isSearching && isOnline;
  const sourcesByFilter = {
    all: getConversationsSource(business.id),
    needsPerson: getWaitingConversationsSource(business.id),
    mine: getAssignedConversationsSource(business.id, user.id),
  };
  const page = usePagedQuery(
    isServerSearch
      ? getCustomerSearchSource(business.id, getLongestWord(searchWords))
      : sourcesByFilter[isSearching ? 'all' : filter],
    { isMirrored: !isServerSearch },
  );

  // The query matches one word. The other words filter its pages, so a page can have few matches.
  const matches = page.data?.filter(({ searchTokens }) =>
    searchWords.every(word => searchTokens.includes(word)),
  );
  const needsMoreMatches =
    isServerSearch && page.hasMore && (matches?.length ?? 0) < MIN_VISIBLE_MATCH_COUNT;
  useEffect(() => {
    if (needsMoreMatches) {
      page.loadMore();
    }
  });

  return { ...page, data: needsMoreMatches && matches?.length === 0 ? undefined : matches };
}
