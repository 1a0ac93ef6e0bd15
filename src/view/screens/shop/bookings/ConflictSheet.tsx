import { AppText, Button, ListGroup, ListRow, Sheet } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import { describeBooking } from './bookingText';
import type { BookingConflict } from './useBookingForm';

interface ConflictSheetProps {
  conflict: BookingConflict;
  onDismiss(): void;
  onDiscardChanges(): void;
}

/** Shows the bookings that clash with a save, or the newer edit that it would have overwritten. */
export function ConflictSheet({ conflict, onDismiss, onDiscardChanges }: ConflictSheetProps) {
  const formatter = useFormatter();
  const { getName } = useMembers();
  const isClash = conflict.code === 'booking_clash';

  const bookingList = (
    <ListGroup>
      {(isClash ? conflict.bookings : [conflict.booking]).map(booking => (
        <ListRow
          key={booking.id}
          title={booking.customerName}
          subtitle={describeBooking(booking, formatter)}
        >
          {booking.notes !== '' && (
            <AppText variant="detail" color="tertiary">
              {booking.notes}
            </AppText>
          )}
        </ListRow>
      ))}
    </ListGroup>
  );

  if (isClash) {
    return (
      <Sheet isVisible title="That time is taken" onClose={onDismiss}>
        <AppText color="secondary">Not saved. It clashes with:</AppText>
        {bookingList}
        <Button label="Choose another time" onPress={onDismiss} />
      </Sheet>
    );
  }
  const { updatedBy } = conflict.booking;
  const editorName = updatedBy ? getName(updatedBy) : 'Your booking system';
  return (
    <Sheet isVisible title="This booking has changed" onClose={onDismiss}>
      <AppText color="secondary">{`Not saved. ${editorName} changed it first, to:`}</AppText>
      {bookingList}
      <Button label="Review my changes" onPress={onDismiss} />
      <Button label="Discard my changes" variant="secondary" onPress={onDiscardChanges} />
    </Sheet>
  );
}
