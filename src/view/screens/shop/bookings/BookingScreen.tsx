import type { EmptyStateProps } from '../../../../design-system';
import { useListedDocument } from '../../../../hooks/data/useListedDocument';
import type { ScreenProps } from '../../../../navigation/types';
import { getBookingsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { BookingForm } from './BookingForm';
import { CancelledBooking } from './CancelledBooking';

const NOT_FOUND: EmptyStateProps = {
  illustration: 'search',
  title: 'Booking not found',
  text: 'It may have been removed.',
};

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  const { business } = useSession();
  const { bookingId, date } = route.params;
  const loadable = useListedDocument(getBookingsSource(business.id, date), bookingId);
  return (
    <StackScreen title="Booking">
      <LoadableView loadable={loadable} empty={NOT_FOUND}>
        {booking =>
          booking.state === 'cancelled' ? (
            <CancelledBooking booking={booking} />
          ) : (
            <BookingForm date={booking.date} booking={booking} />
          )
        }
      </LoadableView>
    </StackScreen>
  );
}
