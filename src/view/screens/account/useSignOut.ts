import { useConfirm, useToast } from '../../../design-system';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signOut } from '../../../shared/redux/session/sessionThunks';
import { listUnsentWork } from '../../../shared/redux/session/unsentWork';
import { useHasAssignedConversations } from '../inbox/useHasAssignedConversations';

const ASSIGNED_WARNING =
  "You still have conversations that other staff can't answer. Close, hand back or transfer them first, from Mine in the Inbox.";

/** Confirms, naming any unsent work that would be deleted, and signs out. */
export function useSignOut(): Submission<[]> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { user } = useSession();
  const hasAssignedConversations = useHasAssignedConversations();

  return useSubmit(
    async () => {
      const unsentWork = dispatch((_dispatch, getState) => listUnsentWork(getState()));
      const text =
        unsentWork.length > 0
          ? `Signing out deletes what you haven't sent from this phone: ${unsentWork.join(', ')}.`
          : "You'll go off duty, and your data will be cleared from this phone.";
      const isConfirmed = await confirm({
        title: 'Sign out?',
        text: hasAssignedConversations ? `${text}\n\n${ASSIGNED_WARNING}` : text,
        confirmLabel: 'Yes, sign out',
        isDestructive: unsentWork.length > 0,
      });
      if (isConfirmed && !(await dispatch(signOut())) && user.onDuty) {
        showToast(
          "Signed out. The shop couldn't be reached, so you still show as on duty.",
          'warning',
        );
      }
    },
    { isLocal: true },
  );
}
