import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Minutes } from '../../../../../contracts/pocket/minutes/models';
import {
  AppText,
  Banner,
  Button,
  Card,
  SectionHeader,
  spacing,
  useToast,
} from '../../../../design-system';
import { useAction } from '../../../../hooks/useAction';
import { useExportDocx } from '../../../../hooks/useExportDocx';
import type { Submission } from '../../../../hooks/useSubmit';
import { useServices } from '../../../../shared/context/ServicesContext';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { EditSheet, type EditTarget } from './EditSheet';
import { ActionPointRow, DecisionRow } from './ItemRows';
import { ItemSection } from './ItemSection';
import { FAILURE_MESSAGES } from './labels';
import { MinutesBar } from './MinutesBar';
import { applyEdits, hasEdits, NO_EDITS, type MinutesEdits } from './minutesEdits';
import { useMeetingPlayback } from './useMeetingPlayback';

interface MinutesEditorProps {
  minutes: Minutes;
  edits: MinutesEdits;
  onEditsChange(update: (edits: MinutesEdits) => MinutesEdits): void;
  deletion: Submission<[]>;
}

function createItem() {
  return { id: createUuid(), text: '', positionMs: null };
}

export function MinutesEditor({ minutes, edits, onEditsChange, deletion }: MinutesEditorProps) {
  const { id: minutesId, state, failure } = minutes;
  const { backend } = useServices();
  const showToast = useToast();
  const player = useMeetingPlayback(minutes);
  const [target, setTarget] = useState<EditTarget>();
  const save = useAction('saveMinutes');
  const retry = useAction('retryMinutes');
  const share = useExportDocx('shareSheet', () =>
    backend.callAction('exportMinutes', { minutesId }),
  );
  const content = applyEdits(minutes, edits);
  const editSummary = () => setTarget({ kind: 'summary', values: content });

  async function saveMinutes() {
    if (await save.submit({ minutesId, ...content })) {
      // An edit made during the request is not part of it.
      onEditsChange(current => (current === edits ? NO_EDITS : current));
      showToast('Minutes saved', 'success');
    }
  }

  return (
    <>
      <ScreenScrollView>
        {failure && (
          <Banner
            tone="warning"
            icon={CircleAlert}
            {...FAILURE_MESSAGES[failure]}
            action={{
              label: 'Retry',
              icon: RotateCw,
              isLoading: retry.isSubmitting,
              onPress: () => retry.submit({ minutesId }),
            }}
          />
        )}
        <SectionHeader title="Summary" action={{ label: 'Edit', onPress: editSummary }} />
        <Card onPress={editSummary}>
          <AppText color={content.summary ? 'secondary' : 'tertiary'}>
            {content.summary || 'Write a summary'}
          </AppText>
        </Card>
        <ItemSection
          title="Decisions"
          addLabel="Add a decision"
          onAdd={() => setTarget({ kind: 'decision', values: createItem() })}
        >
          {content.decisions.map(decision => (
            <DecisionRow
              key={decision.id}
              item={decision}
              player={player}
              onPress={() => setTarget({ kind: 'decision', values: decision })}
            />
          ))}
        </ItemSection>
        <ItemSection
          title="Action points"
          addLabel="Add an action point"
          onAdd={() =>
            setTarget({
              kind: 'action',
              values: { ...createItem(), ownerId: null, ownerName: '', dueDate: null },
            })
          }
        >
          {content.actions.map(action => (
            <ActionPointRow
              key={action.id}
              item={action}
              player={player}
              onPress={() => setTarget({ kind: 'action', values: action })}
            />
          ))}
        </ItemSection>
        {state === 'ready' && (
          <AppText variant="detail" color="tertiary" align="center" style={styles.note}>
            Words can be misheard. Tap a time to listen, or a line to correct it.
          </AppText>
        )}
      </ScreenScrollView>
      <MinutesBar deletion={deletion} isSaved={state === 'saved'}>
        {state === 'saved' && !hasEdits(edits) ? (
          <Button
            icon={Share}
            label="Share"
            isLoading={share.isSubmitting}
            onPress={() => share.submit(minutes.title)}
          />
        ) : (
          <Button label="Save minutes" isLoading={save.isSubmitting} onPress={saveMinutes} />
        )}
      </MinutesBar>
      {target && (
        <EditSheet
          target={target}
          onEditsChange={onEditsChange}
          onClose={() => setTarget(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.lg, paddingHorizontal: spacing.lg },
});
