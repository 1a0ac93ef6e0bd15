import type {
  ActionPoint,
  Decision,
  MinutesContent,
} from '../../../../../contracts/pocket/minutes/models';
import { FormSheet } from '../FormSheet';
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
  function finishEdit(getChanges: (edits: MinutesEdits) => Partial<MinutesEdits>) {
    onEditsChange(edits => ({ ...edits, ...getChanges(edits) }));
    onClose();
  }

  return (
    <FormSheet title={TITLES[target.kind]} onClose={onClose}>
      {onDirtyChange => (
        <>
          {' '}
          {target.kind === 'summary' && (
            <SummaryForm
              onDirtyChange={onDirtyChange}
              onUnchanged={onClose}
              values={target.values}
              onChange={values => finishEdit(() => values)}
            />
          )}
          {target.kind === 'decision' && (
            <DecisionForm
              onDirtyChange={onDirtyChange}
              onUnchanged={onClose}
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
              onDirtyChange={onDirtyChange}
              onUnchanged={onClose}
              values={target.values}
              onChange={action =>
                finishEdit(edits => ({ actions: { ...edits.actions, [target.values.id]: action } }))
              }
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
