import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { Booking } from '../../../../../contracts/shop/bookings';
import { DetailRow, ListGroup, spacing } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { LONG_DATE } from '../dateOptions';
import { DetailHeader } from '../DetailHeader';
import { formatPartySize } from './bookingText';

export function CancelledBooking({ booking }: { booking: Booking }) {
  const { formatCalendarDate, formatClockTime } = useFormatter();
  const { getName } = useMembers();
  const { customerName, date, time, durationMin, partySize, notes, updatedBy } = booking;
  return (
    <ScreenScrollView gap={spacing.lg}>
      <DetailHeader icon={CalendarX} tone="warning" label={customerName} headline="Cancelled" />
      <ListGroup>
        <DetailRow label="Date" value={formatCalendarDate(date, LONG_DATE)} />
        <DetailRow label="Start time" value={formatClockTime(time)} />
        <DetailRow label="Duration" value={`${durationMin} min`} />
        <DetailRow label="Party size" value={formatPartySize(partySize)} />
        {notes !== '' && <DetailRow label="Notes" value={notes} />}
        {updatedBy !== null && <DetailRow label="Cancelled by" value={getName(updatedBy)} />}
      </ListGroup>
    </ScreenScrollView>
  );
}
