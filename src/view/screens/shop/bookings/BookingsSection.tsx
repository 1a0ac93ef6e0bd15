import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {
  IconButton,
  spacing,
  useIsVeryCompact,
  type EmptyStateProps,
} from '../../../../design-system';
import { useLiveQuery } from '../../../../hooks/data/useLiveQuery';
import { useContentBottomInset } from '../../../../hooks/useContentBottomInset';
import { useFormatter } from '../../../../hooks/useFormatter';
import { getBookingsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { VirtualList } from '../../../elements/VirtualList';
import { LONG_DATE } from '../dateOptions';
import { DayHeader } from '../DayHeader';
import { BookingRow } from './BookingRow';
import { BookingsSkeleton } from './BookingsSkeleton';
import { summarizeBookings } from './bookingText';
import { useBookingDate } from './useBookingDate';
import { WeekStrip } from './WeekStrip';

export function BookingsSection() {
  const navigation = useNavigation();
  const { business } = useSession();
  const { formatCalendarDate } = useFormatter();
  const { date, today, selectDate } = useBookingDate();
  const bookings = useLiveQuery(getBookingsSource(business.id, date));
  const paddingBottom = useContentBottomInset();
  const isVeryCompact = useIsVeryCompact();
  const isPast = date < today;
  const openNewBooking = () => navigation.navigate('NewBooking', { date: isPast ? today : date });

  const empty: EmptyStateProps = {
    illustration: 'bookings',
    title: 'No bookings on this day',
    text: isPast ? undefined : 'Add one here, or take it through your booking system.',
    action: isPast
      ? { label: 'Go to today', onPress: () => selectDate(today) }
      : { label: 'Add a booking', onPress: openNewBooking },
  };

  return (
    <>
      <DayHeader
        title={formatCalendarDate(date, LONG_DATE)}
        subtitle={bookings.data ? summarizeBookings(bookings.data) : 'Bookings'}
        date={date}
        onChangeDate={selectDate}
      >
        <IconButton icon={Plus} label="New booking" variant="primary" onPress={openNewBooking} />
      </DayHeader>
      {!isVeryCompact && <WeekStrip date={date} today={today} onChange={selectDate} />}
      <LoadableView loadable={bookings} empty={empty} skeleton={<BookingsSkeleton />}>
        {items => (
          <VirtualList
            key={date}
            data={items}
            keyExtractor={booking => booking.id}
            renderItem={({ item }) => <BookingRow booking={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
          />
        )}
      </LoadableView>
    </>
  );
}
