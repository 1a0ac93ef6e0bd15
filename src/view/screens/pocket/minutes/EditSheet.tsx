import { useState } from 'react';
import type {
  ActionPoint,
  Decision,
  MinutesContent,
} from '../../../../../contracts/pocket/minutes/models';
import { Sheet, useConfirm } from '../../../../design-system';
import { ActionPointForm, DecisionForm, SummaryForm } from './EditForms';
import type { MinutesEdits } from './minutesEdits';

export type EditTarget =
  | { kind: 'summary'; values: Pick<MinutesContent, 'title' | 'summary'> }
  | { kind: 'decision'; values: Decision }
  | { kind: 'action'; values: ActionPoint };

const TITLES = { summary: 'Title and summary', decision: 'Decision', action: 'Action point' };

interface EditSheetProps {
  target: EditTarget;
  onEditsChange(update: (edits: MinutesEdits) => MinutesEdits): void;
  onClose(): void;
}

export function EditSheet({ target, onEditsChange, onClose }: EditSheetProps) {
  const confirm = useConfirm();
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose() {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  function finishEdit(getChanges: (edits: MinutesEdits) => Partial<MinutesEdits>) {
    onEditsChange(edits => ({ ...edits, ...getChanges(edits) }));
    onClose();
  }

  const formProps = { onDirtyChange: setIsDirty, onUnchanged: onClose };
  return (
    <Sheet isVisible title={TITLES[target.kind]} hasUnsavedChanges={isDirty} onClose={requestClose}>
      {target.kind === 'summary' && (
        <SummaryForm
          {...formProps}
          values={target.values}
          onChange={values => finishEdit(() => values)}
        />
      )}
      {target.kind === 'decision' && (
        <DecisionForm
          {...formProps}
          values={target.values}
          onChange={decision =>
            finishEdit(edits => ({
              decisions: { ...edits.decisions, [target.values.id]: decision },
            }))
          }
        />
      )}
      {target.kind === 'action' && (
        <ActionPointForm
          {...formProps}
          values={target.values}
          onChange={action =>
            finishEdit(edits => ({ actions: { ...edits.actions, [target.values.id]: action } }))
          }
        />
      )}
    </Sheet>
  );
}
