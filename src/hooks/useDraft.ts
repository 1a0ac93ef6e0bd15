import { useSession } from '../shared/context/SessionContext';
import { draftChanged } from '../shared/redux/draftsSlice';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectUserId } from '../shared/redux/session/sessionSlice';

type DraftUpdate<Draft> = (current: Draft | undefined) => Draft | undefined;

/** State that survives leaving the screen and a restart. An update that returns undefined deletes it. */
export function useDraft<Draft>(
  key: string,
): [Draft | undefined, (update: DraftUpdate<Draft>) => void] {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const draft = useAppSelector(state => state.drafts[key] as Draft | undefined);

  function updateDraft(update: DraftUpdate<Draft>) {
    dispatch((_dispatch, getState) => {
      // A request can finish after its user has signed out.
      if (selectUserId(getState()) === user.id) {
        dispatch(draftChanged({ key, value: update(getState().drafts[key] as Draft | undefined) }));
      }
    });
  }

  return [draft, updateDraft];
}
