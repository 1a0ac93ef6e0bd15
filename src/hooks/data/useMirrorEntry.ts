import { useSession } from '../../shared/context/SessionContext';
import { useAppDispatch } from '../../shared/redux/hooks';
import type { MirrorEntry } from '../../shared/storage/mirror';

/** Returns the user's stored result for `mirrorKey`. It does not subscribe to later writes. */
export function useMirrorEntry(mirrorKey: string | undefined): MirrorEntry | undefined {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  // A thunk is the only access to the store's mirror. This one dispatches no action.
  return mirrorKey
    ? dispatch((_dispatch, _getState, { mirror }) => mirror.read(user.id, mirrorKey))
    : undefined;
}
