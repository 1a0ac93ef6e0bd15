import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ActionInput, ActionName } from '../../../contracts/actions';
import type { ErrorDetails } from '../../../contracts/errors';
import type { Observer, QuerySource } from '../../services/backend/backend';
import { toErrorDetails } from '../errors/toErrorDetails';
import type { MirrorEntry } from '../storage/mirror';
import type { ThunkServices } from './types';

/** A listener that has received nothing after this time reports `unavailable` and keeps waiting. */
const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;

interface MirroredRequest {
  userId: string;
  /** Absent for a result that is not stored on the phone. */
  mirrorKey?: string;
}

export interface WatchRequest extends MirroredRequest {
  kind: 'query' | 'document';
  source: QuerySource<unknown>;
}

interface ActionRequest extends MirroredRequest {
  action: ActionName;
  input: ActionInput<ActionName>;
}

export interface WatchResult extends Partial<MirrorEntry> {
  /** True once the value comes from the listener and not from the mirror. */
  isLive: boolean;
  error?: ErrorDetails;
}

async function readMirror({ userId, mirrorKey }: MirroredRequest, extra: unknown) {
  return mirrorKey ? (extra as ThunkServices).mirror.read(userId, mirrorKey) : undefined;
}

/** Stamps `value` with the current time and stores it in the mirror. */
function recordValue(
  { userId, mirrorKey }: MirroredRequest,
  extra: unknown,
  value: unknown,
): MirrorEntry {
  const { backend, mirror } = extra as ThunkServices;
  const entry = { value, updatedAtMs: backend.getServerTimeMs() };
  if (mirrorKey) {
    void mirror.write(userId, mirrorKey, entry);
  }
  return entry;
}

/** The cache of all server data. Screens use it through the hooks in `src/hooks/data`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  keepUnusedDataFor: 60,
  endpoints: build => ({
    watchSource: build.query<WatchResult, WatchRequest>({
      queryFn: async (request, { extra }) => ({
        data: { ...(await readMirror(request, extra)), isLive: false },
      }),
      async onCacheEntryAdded(
        request,
        { extra, cacheDataLoaded, cacheEntryRemoved, getCacheEntry, updateCachedData },
      ) {
        // cacheDataLoaded rejects if the entry is removed before the mirror has been read.
        if (!(await cacheDataLoaded.catch(() => undefined))) {
          return;
        }
        const reportError = (error: ErrorDetails) =>
          updateCachedData(result => ({ ...result, error }));
        const timeout = setTimeout(
          () => reportError({ code: 'unavailable' }),
          FIRST_SNAPSHOT_TIMEOUT_MS,
        );
        const observer: Observer<unknown> = {
          onValue(value) {
            clearTimeout(timeout);
            const { updatedAtMs } = recordValue(request, extra, value);
            const cachedValue = getCacheEntry().data?.value;
            // A value that only confirms the mirror keeps its identity, so that nothing renders again.
            const isUnchanged = copyWithStructuralSharing(cachedValue, value) === cachedValue;
            updateCachedData(result => {
              Object.assign(
                result,
                { updatedAtMs, isLive: true, error: undefined },
                !isUnchanged && { value },
              );
            });
          },
          onError(error) {
            clearTimeout(timeout);
            reportError(error);
          },
        };
        const { backend } = extra as ThunkServices;
        const unsubscribe =
          request.kind === 'query'
            ? backend.watchQuery(request.source, observer)
            : backend.watchDocument(request.source, observer);
        await cacheEntryRemoved;
        clearTimeout(timeout);
        unsubscribe();
      },
    }),

    fetchAction: build.query<MirrorEntry, ActionRequest>({
      async queryFn(request, { extra, signal }) {
        try {
          const output = await (extra as ThunkServices).backend.callAction(
            request.action,
            request.input,
          );
          // A reset of the cache aborts the request. Its late result must not reach the mirror.
          return signal.aborted
            ? { error: { code: 'unavailable' } }
            : { data: recordValue(request, extra, output) };
        } catch (error) {
          return { error: toErrorDetails(error) };
        }
      },
    }),

    readMirror: build.query<MirrorEntry | null, MirroredRequest>({
      queryFn: async (request, { extra }) => ({ data: (await readMirror(request, extra)) ?? null }),
    }),
  }),
});
