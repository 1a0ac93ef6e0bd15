import { useConfirm } from '../../../../design-system';
import { useSubmit, type Submission } from '../../../../hooks/useSubmit';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { removeLocalMeeting } from '../../../../shared/redux/pocket/minutes/meetingFiles';

/** Confirms, then deletes the minutes and their audio from the server and from this phone. */
export function useDeleteMinutes(
  minutesId: string,
  isSaved: boolean,
  onDeleted: () => void,
): Submission<[]> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { backend } = useServices();
  const { user } = useSession();

  return useSubmit(async () => {
    const isConfirmed = await confirm({
      title: isSaved ? 'Delete these minutes?' : 'Discard these minutes?',
      text: "The recording and its transcript are deleted too, and can't be brought back.",
      confirmLabel: isSaved ? 'Yes, delete' : 'Yes, discard',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      await backend.callAction('deleteMinutes', { minutesId });
      onDeleted();
      await dispatch(removeLocalMeeting(user.id, minutesId));
    }
  });
}
