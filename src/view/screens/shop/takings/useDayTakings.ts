import { useEffect, useRef } from 'react';
import { useActionQuery } from '../../../../hooks/data/useActionQuery';
import { usePagedQuery } from '../../../../hooks/data/useLiveQuery';
import { getReceiptsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';

/** Streams the receipts of `date`, and loads its takings again whenever that list changes. */
export function useDayTakings(date: string) {
  const { business } = useSession();
  const takings = useActionQuery('getTakings', { date });
  const receipts = usePagedQuery(getReceiptsSource(business.id, date));
  const listKey = receipts.isFromServer ? receipts.data?.map(({ id }) => id).join() : undefined;

  // A request in flight may predate the newest receipt, so the next one starts after it has ended.
  const loadedListKeyRef = useRef(listKey);
  useEffect(() => {
    if (listKey !== undefined && listKey !== loadedListKeyRef.current && !takings.isFetching) {
      loadedListKeyRef.current = listKey;
      takings.retry();
    }
  });

  return { takings, receipts };
}
