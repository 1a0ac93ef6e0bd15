import { useDraft } from '../../../../hooks/useDraft';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { getDraftDirectory, getDraftKey, type IntakeDraft } from './intakeDraft';

export type ChangeDraft = (change: (draft: IntakeDraft) => IntakeDraft) => void;

export function useIntakeDraft(intakeId: string) {
  const { files } = useServices().device;
  const { user } = useSession();
  const [draft, updateDraft] = useDraft<IntakeDraft>(getDraftKey(intakeId));

  // A request can finish after its draft was removed.
  const changeDraft: ChangeDraft = change => updateDraft(current => current && change(current));

  function removeDraft() {
    updateDraft(() => undefined);
    void files.removeDirectory(getDraftDirectory(user.id, intakeId));
  }

  return { draft, changeDraft, removeDraft };
}
