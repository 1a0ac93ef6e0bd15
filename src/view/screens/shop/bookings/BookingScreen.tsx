import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { Booking } from '../../../../../contracts/shop/bookings';
import { Banner, DetailRow, ListGroup, spacing } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import type { ScreenProps } from '../../../../navigation/types';
import { getBookingsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { LONG_DATE } from '../dateOptions';
import { useListedDocument } from '../useListedDocument';
import { BookingForm } from './BookingForm';
import { formatPartySize } from './bookingText';

function CancelledBooking({ booking }: { booking: Booking }) {
  const { formatCalendarDate, formatClockTime } = useFormatter();
  const { getName } = useMembers();
  const { customerName, date, time, durationMin, partySize, notes, updatedBy } = booking;
  const title = updatedBy ? `Cancelled by ${getName(updatedBy)}` : 'Cancelled';
  return (
    <ScreenScrollView gap={spacing.lg}>
      <Banner tone="warning" icon={CalendarX} title={title} />
      <ListGroup>
        <DetailRow label="Customer" value={customerName} />
        <DetailRow label="Date" value={formatCalendarDate(date, LONG_DATE)} />
        <DetailRow label="Start time" value={formatClockTime(time)} />
        <DetailRow label="Duration" value={`${durationMin} min`} />
        <DetailRow label="Party size" value={formatPartySize(partySize)} />
        {notes !== '' && <DetailRow label="Notes" value={notes} />}
      </ListGroup>
    </ScreenScrollView>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  const { business } = useSession();
  const { bookingId, date } = route.params;
  const booking = useListedDocument(getBookingsSource(business.id, date), bookingId);
  return (
    <StackScreen title="Booking">
      <LoadableView loadable={booking}>
        {data =>
          data.state === 'cancelled' ? (
            <CancelledBooking booking={data} />
          ) : (
            <BookingForm date={data.date} booking={data} />
          )
        }
      </LoadableView>
    </StackScreen>
  );
}
