import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  MAX_DURATION_MIN,
  MAX_PARTY_SIZE,
  MIN_DURATION_MIN,
  type Booking,
} from '../../../../../contracts/shop/bookings';
import { Button, FormScrollView, spacing, useIsLargeText } from '../../../../design-system';
import { DateTimeField } from '../../../elements/DateTimeField';
import { FormField } from '../../../elements/FormField';
import { ConflictSheet } from './ConflictSheet';
import { useBookingForm } from './useBookingForm';

const START_FIELDS = ['date', 'time'] as const;
const START_LABELS = { date: 'Date', time: 'Start time' };

export function BookingForm({ date, booking }: { date: string; booking?: Booking }) {
  const editor = useBookingForm(date, booking);
  const { control, trigger } = editor.form;
  const isLargeText = useIsLargeText();

  return (
    <>
      <FormScrollView
        keyboardDismissMode="on-drag"
        footer={
          <Button label="Save booking" isLoading={editor.isSaving} onPress={editor.saveBooking} />
        }
      >
        <FormField control={control} name="customerName" label="Customer" autoCapitalize="words" />
        {START_FIELDS.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeField
                label={START_LABELS[name]}
                mode={name}
                value={field.value}
                error={fieldState.error?.message}
                onChange={value => {
                  field.onChange(value);
                  void trigger(START_FIELDS);
                }}
              />
            )}
          />
        ))}
        <View style={isLargeText ? styles.stack : styles.row}>
          <FormField
            control={control}
            name="durationMin"
            label="Duration"
            hint={`${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes`}
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={!isLargeText && styles.column}
          />
          <FormField
            control={control}
            name="partySize"
            label="Party size"
            hint={`1 to ${MAX_PARTY_SIZE} people`}
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={!isLargeText && styles.column}
          />
        </View>
        <FormField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Allergies, a high chair, a birthday…"
          multiline
        />
        {booking && (
          <Button
            label="Cancel booking"
            variant="dangerOutline"
            isLoading={editor.isCancelling}
            onPress={editor.cancelBooking}
          />
        )}
      </FormScrollView>
      {editor.conflict && (
        <ConflictSheet
          conflict={editor.conflict}
          onDismiss={editor.dismissConflict}
          onDiscardChanges={editor.discardChanges}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.lg },
  column: { flex: 1 },
});
