import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_INTAKE_LINE_COUNT,
  MAX_INTAKE_PAGE_COUNT,
  MAX_SUPPLIER_NAME_LENGTH,
} from '../../../../../contracts/pocket/models';
import { Button, spacing, TextField, useConfirm, useToast } from '../../../../design-system';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import type { IntakeDraft } from './intakeDraft';
import type { IntakePages } from './useIntakePages';

interface ReviewOptionsProps {
  draft: IntakeDraft;
  pages: IntakePages;
  onAddLine(): void;
  onSupplierChange(supplierName: string): void;
  onDiscard(): void;
}

/** The controls below the lines. */
export function ReviewOptions({
  draft,
  pages,
  onAddLine,
  onSupplierChange,
  onDiscard,
}: ReviewOptionsProps) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pageCount = draft.pages.length;
  const lastPage = draft.pages[pageCount - 1];

  function showLimit(limit: string) {
    showToast(`A scan can have up to ${limit}. Start a new scan for the rest.`, 'error');
  }

  async function confirmPageRemoval() {
    const isConfirmed = await confirm({
      title: `Remove page ${pageCount}?`,
      text: 'Its photo and its lines leave this scan.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && lastPage) {
      pages.discardPage(lastPage);
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this scan?',
      text: 'Its photos and lines are deleted from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <View style={styles.options}>
      <View style={styles.row}>
        <Button
          label="Add a line"
          icon={Plus}
          variant="text"
          size="small"
          onPress={() =>
            draft.lines.length < MAX_INTAKE_LINE_COUNT
              ? onAddLine()
              : showLimit(`${MAX_INTAKE_LINE_COUNT} lines`)
          }
        />
        {!pages.unreadPage && (
          <Button
            label="Add a page"
            icon={Camera}
            variant="text"
            size="small"
            onPress={() =>
              pageCount < MAX_INTAKE_PAGE_COUNT
                ? setIsSheetVisible(true)
                : showLimit(`${MAX_INTAKE_PAGE_COUNT} pages`)
            }
          />
        )}
      </View>
      <TextField
        label="Supplier"
        placeholder="Optional"
        autoCapitalize="words"
        maxLength={MAX_SUPPLIER_NAME_LENGTH}
        value={draft.supplierName}
        onChangeText={onSupplierChange}
      />
      {pageCount > 1 && (
        <Button
          label={`Remove page ${pageCount}`}
          variant="secondary"
          size="small"
          onPress={confirmPageRemoval}
        />
      )}
      <Button label="Discard scan" variant="dangerOutline" size="small" onPress={confirmDiscard} />
      <PhotoSourceSheet
        title="Add a page"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={pages.pickPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
});
