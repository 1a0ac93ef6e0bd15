import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import {
  actionPointSchema,
  decisionSchema,
  minutesContentSchema,
  type ActionPoint,
  type Decision,
} from '../../../../../contracts/pocket/minutes/models';
import { Button, ButtonRow } from '../../../../design-system';
import { DateTimeField } from '../../../elements/DateTimeField';
import { FormField } from '../../../elements/FormField';
import { OwnerField } from './OwnerField';

const summarySchema = minutesContentSchema.pick({ title: true, summary: true });

interface EditFormProps<Values, Result = Values> {
  values: Values;
  /** Receives null when the user removes an item. */
  onChange(result: Result): void;
  onUnchanged(): void;
  onDirtyChange(isDirty: boolean): void;
}

function useEditForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  { values, onChange, onUnchanged, onDirtyChange }: EditFormProps<Values>,
) {
  const { control, formState, handleSubmit } = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  return { control, submit: handleSubmit(result => (isDirty ? onChange(result) : onUnchanged())) };
}

function ItemButtons({
  isNew,
  onRemove,
  onDone,
}: {
  isNew: boolean;
  onRemove(): void;
  onDone(): void;
}) {
  return (
    <ButtonRow>
      {!isNew && <Button variant="dangerOutline" label="Remove" onPress={onRemove} />}
      <Button label="Done" onPress={onDone} />
    </ButtonRow>
  );
}

export function SummaryForm(props: EditFormProps<z.output<typeof summarySchema>>) {
  const { control, submit } = useEditForm(summarySchema, props);
  return (
    <>
      <FormField control={control} name="title" label="Title" />
      <FormField
        control={control}
        name="summary"
        label="Summary"
        multiline
        style={styles.summary}
      />
      <Button label="Done" onPress={submit} />
    </>
  );
}

export function DecisionForm(props: EditFormProps<Decision, Decision | null>) {
  const { control, submit } = useEditForm<Decision>(decisionSchema, props);
  return (
    <>
      <FormField control={control} name="text" label="What was decided" multiline />
      <ItemButtons
        isNew={!props.values.text}
        onRemove={() => props.onChange(null)}
        onDone={submit}
      />
    </>
  );
}

export function ActionPointForm(props: EditFormProps<ActionPoint, ActionPoint | null>) {
  const { control, submit } = useEditForm<ActionPoint>(actionPointSchema, props);
  return (
    <>
      <FormField
        control={control}
        name="text"
        label="What needs doing"
        multiline
        style={styles.task}
      />
      <OwnerField control={control} />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DateTimeField
            label="Due date"
            mode="date"
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <ItemButtons
        isNew={!props.values.text}
        onRemove={() => props.onChange(null)}
        onDone={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 160 },
  task: { minHeight: 76 },
});
