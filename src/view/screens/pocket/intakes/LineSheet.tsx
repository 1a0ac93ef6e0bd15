import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Business } from '../../../../../contracts/account/models';
import { getCurrencyDecimals } from '../../../../../contracts/money';
import { formatDecimalInput } from '../../../../../contracts/parseDecimal';
import { createLineFormSchema, QUANTITY_DECIMALS } from '../../../../../contracts/pocket/lineForm';
import type { LineField, LineValues } from '../../../../../contracts/pocket/models';
import { Button, ListGroup, ListRow, Sheet, spacing, useConfirm } from '../../../../design-system';
import { DISCARD_CHANGES_PROMPT } from '../../../../hooks/useConfirmLeave';
import { useSession } from '../../../../shared/context/SessionContext';
import { FormField } from '../../../elements/FormField';
import { isUnresolved, type DraftLine } from './intakeDraft';
import type { IntakeLines } from './useIntakeLines';

interface LineSheetProps {
  /** Undefined adds a line. */
  line?: DraftLine;
  edits: IntakeLines;
  onClose(): void;
}

function getFormText(line: DraftLine | undefined, { locale, currency }: Business) {
  const { name = '', sku = '', quantityMilli, unitCostMinor } = line ?? {};
  const formatValue = (value: number | undefined, decimals: number) =>
    value === undefined ? '' : formatDecimalInput(value, decimals, locale);
  return {
    name,
    sku,
    quantity: formatValue(quantityMilli, QUANTITY_DECIMALS).replace(/[.,]?0{1,3}$/, ''),
    unitCost: formatValue(unitCostMinor, getCurrencyDecimals(currency)),
  };
}

function describeResolution({ match, resolution }: DraftLine): string {
  if (match) {
    return `Adds to ${match.name}`;
  }
  return resolution === 'skip' ? 'Skipped' : 'Adds a new item';
}

function LineForm({
  line,
  edits,
  onClose,
  onDirtyChange,
}: LineSheetProps & { onDirtyChange(isDirty: boolean): void }) {
  const { business } = useSession();
  const confirm = useConfirm();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLineFormSchema(business)),
    defaultValues: getFormText(line, business),
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const getHint = (field: LineField) =>
    line?.uncertainFields.includes(field) ? 'Check against the photo' : undefined;

  const createSubmitHandler = (apply: (values: LineValues) => void) =>
    handleSubmit(values => {
      apply(values);
      onClose();
    });

  async function deleteLine(deletedLine: DraftLine) {
    const prompt = { title: 'Delete this line?', text: deletedLine.name, confirmLabel: 'Delete' };
    if (await confirm({ ...prompt, isDestructive: true })) {
      edits.deleteLine(deletedLine);
      onClose();
    }
  }

  return (
    <>
      <FormField control={control} name="name" label="Name" hint={getHint('name')} />
      <FormField
        control={control}
        name="sku"
        label="SKU (optional)"
        hint={getHint('sku')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View style={styles.row}>
        <FormField
          control={control}
          name="quantity"
          label="Quantity"
          hint={getHint('quantity')}
          inputMode="decimal"
          containerStyle={styles.column}
        />
        <FormField
          control={control}
          name="unitCost"
          label="Unit cost"
          placeholder="Optional"
          hint={getHint('unitCost')}
          inputMode="decimal"
          containerStyle={styles.column}
        />
      </View>
      {line && !isUnresolved(line) && (
        <ListGroup>
          <ListRow
            title={describeResolution(line)}
            trailing="Change"
            hasChevron
            onPress={createSubmitHandler(values => edits.reopenLine(line, values))}
          />
        </ListGroup>
      )}
      <View style={[styles.row, styles.buttons]}>
        {line && (
          <Button label="Delete line" variant="dangerOutline" onPress={() => deleteLine(line)} />
        )}
        <Button
          label={line ? 'Save line' : 'Add line'}
          onPress={createSubmitHandler(values =>
            line ? edits.saveLine(line, values) : edits.addLine(values),
          )}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

export function LineSheet(props: LineSheetProps) {
  const { line, onClose } = props;
  const confirm = useConfirm();
  const [isDirty, setIsDirty] = useState(false);

  async function closeUnlessDirty() {
    if (!isDirty || (await confirm(DISCARD_CHANGES_PROMPT))) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={line ? 'Edit line' : 'Add a line'}
      hasUnsavedChanges={isDirty}
      onClose={closeUnlessDirty}
    >
      <LineForm {...props} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  buttons: { flexWrap: 'wrap' },
  mainButton: { flexGrow: 1 },
});
