import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { ActionInput, ActionName, ActionOutput } from '../../../contracts/actions';
import type { ErrorDetails } from '../../../contracts/errors';
import { useSession } from '../../shared/context/SessionContext';
import { selectResumeCount } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { serverApi } from '../../shared/redux/serverApi';
import type { Loadable, LoadOptions } from './loadable';
import { useMirrorEntry } from './useMirrorEntry';

/**
 * Loads the output of an action that changes nothing, starting from the mirror. It loads again on
 * mount, on `retry` and when the connection resumes. An undefined `input` loads nothing.
 */
export function useActionQuery<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | undefined,
  { isMirrored = true }: LoadOptions = {},
): Loadable<ActionOutput<Name>> & { isFetching: boolean } {
  const userId = useSession().user.id;
  const resumeCount = useAppSelector(selectResumeCount);
  const mirrorKey = input && isMirrored ? JSON.stringify({ action, input }) : undefined;
  const mirrored = useMirrorEntry(mirrorKey);
  const hasInput = input !== undefined;
  const { currentData, error, isFetching, refetch } = serverApi.useFetchActionQuery(
    input ? { userId, action, input: input as ActionInput<ActionName>, mirrorKey } : skipToken,
    {
      // The start of the first request changes none of these, so it causes no render.
      selectFromResult: result => ({
        currentData: result.currentData,
        error: result.error,
        isFetching: result.isFetching || (hasInput && result.isUninitialized),
      }),
    },
  );

  // RTK Query merges this with a request that is already in flight.
  useEffect(() => {
    if (hasInput) {
      void refetch();
    }
  }, [hasInput, refetch, resumeCount, mirrorKey]);

  const entry = currentData ?? mirrored;
  return {
    data: entry?.value as ActionOutput<Name> | undefined,
    error: isFetching ? undefined : (error as ErrorDetails | undefined),
    updatedAtMs: entry?.updatedAtMs,
    isFromServer: currentData !== undefined,
    isFetching,
    retry: () => hasInput && refetch(),
  };
}
