import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Business } from '../../../../../contracts/account/models';
import { getCurrencyDecimals } from '../../../../../contracts/money';
import { formatDecimalInput } from '../../../../../contracts/parseDecimal';
import { createLineFormSchema, QUANTITY_DECIMALS } from '../../../../../contracts/pocket/lineForm';
import type { LineField, LineValues } from '../../../../../contracts/pocket/models';
import {
  Button,
  ButtonRow,
  ListGroup,
  ListRow,
  spacing,
  useConfirm,
  useIsLargeText,
} from '../../../../design-system';
import { useSession } from '../../../../shared/context/SessionContext';
import { FormField } from '../../../elements/FormField';
import { FormSheet } from '../FormSheet';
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
  const isLargeText = useIsLargeText();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLineFormSchema(business)),
    defaultValues: getFormText(line, business),
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const getHint = (field: LineField) =>
    line?.uncertainFields.includes(field) ? 'Check against the photo' : undefined;

  const createSubmitHandler = (applyValues: (values: LineValues) => void) =>
    handleSubmit(values => {
      applyValues(values);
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
      <View style={isLargeText ? styles.stack : styles.row}>
        <FormField
          control={control}
          name="quantity"
          label="Quantity"
          hint={getHint('quantity')}
          inputMode="decimal"
          containerStyle={!isLargeText && styles.column}
        />
        <FormField
          control={control}
          name="unitCost"
          label="Unit cost"
          placeholder="Optional"
          hint={getHint('unitCost')}
          inputMode="decimal"
          containerStyle={!isLargeText && styles.column}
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
      <ButtonRow>
        {line && (
          <Button label="Delete line" variant="dangerOutline" onPress={() => deleteLine(line)} />
        )}
        <Button
          label={line ? 'Save line' : 'Add line'}
          onPress={createSubmitHandler(values =>
            line ? edits.saveLine(line, values) : edits.addLine(values),
          )}
        />
      </ButtonRow>
    </>
  );
}

export function LineSheet(props: LineSheetProps) {
  return (
    <FormSheet title={props.line ? 'Edit line' : 'Add a line'} onClose={props.onClose}>
      {onDirtyChange => <LineForm {...props} onDirtyChange={onDirtyChange} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
