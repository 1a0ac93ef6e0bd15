import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { DocumentSource, QuerySource } from '../../services/backend/backend';
import { useServices } from '../../shared/context/ServicesContext';
import { useSession } from '../../shared/context/SessionContext';
import { useAppSelector } from '../../shared/redux/hooks';
import { serverApi, type WatchRequest } from '../../shared/redux/serverApi';
import type { Loadable, LoadOptions } from './loadable';
import { useMirrorEntry } from './useMirrorEntry';

function useWatch<Value>(
  kind: WatchRequest['kind'],
  source: QuerySource<unknown> | undefined,
  { isMirrored = true }: LoadOptions,
): Loadable<Value> {
  const { backend } = useServices();
  const { user } = useSession();
  const offlineSinceMs = useAppSelector(state => state.connection.offlineSinceMs);
  const mirrorKey = isMirrored ? JSON.stringify(source) : undefined;
  const mirrored = useMirrorEntry(mirrorKey);
  const { live, error } = serverApi.useWatchSourceQuery(
    source ? { userId: user.id, kind, source, mirrorKey } : skipToken,
    {
      selectFromResult: ({ currentData }) => ({
        live: currentData?.entry,
        error: currentData?.error,
      }),
    },
  );
  return {
    data: (live ?? mirrored)?.value as Value | undefined,
    error,
    updatedAtMs: live ? (offlineSinceMs ?? live.updatedAtMs) : mirrored?.updatedAtMs,
    isFromServer: live !== undefined,
    retry: backend.reconnect,
  };
}

/** Streams a query, starting from the mirror. An undefined `source` loads nothing. */
export function useLiveQuery<Model>(
  source: QuerySource<Model> | undefined,
  options: LoadOptions = {},
): Loadable<Model[]> {
  return useWatch('query', source, options);
}

/** Streams a document, starting from the mirror. `data` is null if the document does not exist. */
export function useLiveDocument<Model>(
  source: DocumentSource<Model> | undefined,
  options: LoadOptions = {},
): Loadable<Model | null> {
  return useWatch('document', source, options);
}

export interface PagedLoadable<Model> extends Loadable<Model[]> {
  hasMore: boolean;
  loadMore(): void;
}

export const PAGE_SIZE = 30;

/** Streams a query with one listener whose limit grows by PAGE_SIZE. Only the first page is mirrored. */
export function usePagedQuery<Model>(
  source: QuerySource<Model>,
  { isMirrored = true }: LoadOptions = {},
): PagedLoadable<Model> {
  const sourceKey = JSON.stringify(source);
  const [expansion, setExpansion] = useState<{ sourceKey: string; previousItems: Model[] }>();
  const previousItems = expansion?.sourceKey === sourceKey ? expansion.previousItems : undefined;
  const limit = (previousItems?.length ?? 0) + PAGE_SIZE;
  const page = useLiveQuery({ ...source, limit }, { isMirrored: isMirrored && !previousItems });
  const isPageFull = page.data?.length === limit;

  return {
    ...page,
    data: page.data ?? previousItems,
    hasMore: page.data ? isPageFull : previousItems !== undefined,
    loadMore() {
      if (page.data && isPageFull && page.isFromServer) {
        setExpansion({ sourceKey, previousItems: page.data });
      }
    },
  };
}
