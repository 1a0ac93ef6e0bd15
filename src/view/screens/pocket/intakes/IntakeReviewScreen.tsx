import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FormScrollView, Screen, SectionHeader, spacing } from '../../../../design-system';
import type { ScreenProps } from '../../../../navigation/types';
import { useServices } from '../../../../shared/context/ServicesContext';
import { formatCount } from '../../../../shared/utils/formatText';
import { StackScreen } from '../../../elements/StackScreen';
import { isUnresolved, type DraftLine, type IntakeDraft } from './intakeDraft';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { MatchSheet } from './MatchSheet';
import { PagePhotosButton } from './PagePhotosButton';
import { ReviewOptions } from './ReviewOptions';
import { TotalCheck } from './TotalCheck';
import { UnreadPage } from './UnreadPage';
import { useIntakeDraft, type ChangeDraft } from './useIntakeDraft';
import { useIntakeLines } from './useIntakeLines';
import { useIntakePages } from './useIntakePages';
import { usePostIntake } from './usePostIntake';

type OpenSheet = { kind: 'add' } | { kind: 'edit' | 'match'; lineId: string };

interface IntakeReviewProps {
  draft: IntakeDraft;
  changeDraft: ChangeDraft;
  onPosted(): void;
  onDiscard(): void;
}

function getInstruction(lineCount: number, unresolvedCount: number): string {
  if (unresolvedCount > 0) {
    return `${formatCount(unresolvedCount, 'line')} to add, match or skip`;
  }
  return lineCount > 0 ? 'Tap a line to edit or delete it' : 'Nothing is added yet';
}

function IntakeReview({ draft, changeDraft, onPosted, onDiscard }: IntakeReviewProps) {
  const { files } = useServices().device;
  const pages = useIntakePages(draft, changeDraft);
  const edits = useIntakeLines(changeDraft);
  const post = usePostIntake(draft, onPosted);
  const [sheet, setSheet] = useState<OpenSheet>();

  const closeSheet = () => setSheet(undefined);
  const findSheetLine = (kind: 'edit' | 'match'): DraftLine | undefined =>
    sheet?.kind === kind ? draft.lines.find(line => line.id === sheet.lineId) : undefined;
  const editedLine = findSheetLine('edit');
  const matchedLine = findSheetLine('match');
  const unresolvedCount = draft.lines.filter(isUnresolved).length;
  const canPost =
    unresolvedCount === 0 &&
    pages.unreadPage?.status !== 'pending' &&
    draft.lines.some(line => line.resolution !== 'skip');

  return (
    <StackScreen
      title="Check the delivery"
      subtitle={getInstruction(draft.lines.length, unresolvedCount)}
      actions={
        <PagePhotosButton
          isLocal
          pageCount={draft.pages.length}
          getUri={async index => {
            const page = draft.pages[index];
            return page && files.getUri(page.relativePath);
          }}
        />
      }
    >
      <FormScrollView
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, post.isSubmitting && styles.locked]}
        footer={
          <>
            <TotalCheck draft={draft} />
            <Button
              label="Add to stock"
              isDisabled={!canPost}
              isLoading={post.isSubmitting}
              onPress={post.submit}
            />
          </>
        }
      >
        {unresolvedCount > 1 && (
          <SectionHeader
            title={`${unresolvedCount} not in your stock list`}
            action={{ label: 'Add all as new', onPress: edits.createAllUnresolved }}
            style={styles.bulkAction}
          />
        )}
        {draft.lines.map(line => (
          <LineCard
            key={line.id}
            line={line}
            edits={edits}
            onEdit={() => setSheet({ kind: 'edit', lineId: line.id })}
            onMatch={() => setSheet({ kind: 'match', lineId: line.id })}
          />
        ))}
        <UnreadPage pages={pages} pageCount={draft.pages.length} />
        <ReviewOptions
          draft={draft}
          pages={pages}
          onAddLine={() => setSheet({ kind: 'add' })}
          onSupplierChange={supplierName => changeDraft(current => ({ ...current, supplierName }))}
          onDiscard={onDiscard}
        />
      </FormScrollView>
      {(editedLine || sheet?.kind === 'add') && (
        <LineSheet line={editedLine} edits={edits} onClose={closeSheet} />
      )}
      {matchedLine && (
        <MatchSheet
          lineName={matchedLine.name}
          onClose={closeSheet}
          onAddAsNew={() => {
            edits.resolveLine(matchedLine, 'create');
            closeSheet();
          }}
          onSelect={match => {
            edits.matchLine(matchedLine, match);
            closeSheet();
          }}
        />
      )}
    </StackScreen>
  );
}

export function IntakeReviewScreen({ navigation, route }: ScreenProps<'IntakeReview'>) {
  const { intakeId } = route.params;
  const { draft, changeDraft, removeDraft } = useIntakeDraft(intakeId);

  // The draft is already removed while the screen animates out.
  if (!draft) {
    return <Screen />;
  }
  return (
    <IntakeReview
      draft={draft}
      changeDraft={changeDraft}
      onPosted={() => {
        if (navigation.isFocused()) {
          navigation.replace('Intake', { intakeId });
        }
        removeDraft();
      }}
      onDiscard={() => {
        navigation.goBack();
        removeDraft();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  /** An edit made while the request is in flight would not be posted. */
  locked: { pointerEvents: 'none' },
  bulkAction: { marginTop: 0, marginBottom: -spacing.xs },
});
