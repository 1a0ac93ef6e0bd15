import { MAX_DISPLAYED_COUNT } from '../../../design-system';
import { PAGE_SIZE, useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getWaitingConversationsSource } from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';

/**
 * Counts conversations that need a person, up to MAX_DISPLAYED_COUNT + 1. It shares the listener of
 * that filter's first page, and starts a longer query only while that page is full.
 */
export function useWaitingCount(): number {
  const source = getWaitingConversationsSource(useSession().business.id);
  const firstPageCount = useLiveQuery({ ...source, limit: PAGE_SIZE }).data?.length ?? 0;
  const longerQuery = useLiveQuery(
    firstPageCount === PAGE_SIZE ? { ...source, limit: MAX_DISPLAYED_COUNT + 1 } : undefined,
  );
  return longerQuery.data?.length ?? firstPageCount;
}
