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

interface WatchResult {
  /** Absent until the listener's first snapshot. */
  entry?: MirrorEntry;
  error?: ErrorDetails;
}

/**
 * Stamps `value` with the current time and stores it in the mirror. Whatever is equal to the stored
 * value keeps its identity, so that a result that only confirms the mirror renders no row again.
 */
function recordValue(
  { userId, mirrorKey }: MirroredRequest,
  { backend, mirror }: ThunkServices,
  value: unknown,
): MirrorEntry {
  const updatedAtMs = backend.getServerTimeMs();
  if (!mirrorKey) {
    return { value, updatedAtMs };
  }
  const storedValue = mirror.read(userId, mirrorKey)?.value;
  const entry = { value: copyWithStructuralSharing(storedValue, value), updatedAtMs };
  void mirror.write(userId, mirrorKey, entry);
  return entry;
}

/** The cache of all server data. Screens use it through the hooks in `src/hooks/data`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  keepUnusedDataFor: 60,
  endpoints: build => ({
    watchSource: build.query<WatchResult, WatchRequest>({
      queryFn: () => ({ data: {} }),
      async onCacheEntryAdded(
        request,
        { dispatch, extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData },
      ) {
        // cacheDataLoaded rejects if the entry is removed before queryFn's result is stored.
        if (!(await cacheDataLoaded.catch(() => undefined))) {
          return;
        }
        const services = extra as ThunkServices;
        const reportError = (error: ErrorDetails) =>
          updateCachedData(result => ({ ...result, error }));
        const timeout = setTimeout(
          () => reportError({ code: 'unavailable' }),
          FIRST_SNAPSHOT_TIMEOUT_MS,
        );
        const observer: Observer<unknown> = {
          onValue(value) {
            clearTimeout(timeout);
            const entry = recordValue(request, services, value);
            // updateCachedData would store a deep copy of `entry`.
            dispatch(
              serverApi.util.upsertQueryEntries([
                { endpointName: 'watchSource', arg: request, value: { entry } },
              ]),
            );
          },
          onError(error) {
            clearTimeout(timeout);
            reportError(error);
          },
        };
        const unsubscribe =
          request.kind === 'query'
            ? services.backend.watchQuery(request.source, observer)
            : services.backend.watchDocument(request.source, observer);
        await cacheEntryRemoved;
        clearTimeout(timeout);
        unsubscribe();
      },
    }),

    fetchAction: build.query<MirrorEntry, ActionRequest>({
      async queryFn(request, { extra, signal }) {
        const services = extra as ThunkServices;
        try {
          const output = await services.backend.callAction(request.action, request.input);
          // A reset of the cache aborts the request. Its late result must not reach the mirror.
          return signal.aborted
            ? { error: { code: 'unavailable' } }
            : { data: recordValue(request, services, output) };
        } catch (error) {
          return { error: toErrorDetails(error) };
        }
      },
    }),
  }),
});
