import type { ScreenProps } from '../../../../navigation/types';
import { StackScreen } from '../../../elements/StackScreen';
import { BookingForm } from './BookingForm';

export function NewBookingScreen({ route }: ScreenProps<'NewBooking'>) {
  return (
    <StackScreen title="New booking">
      <BookingForm date={route.params.date} />
    </StackScreen>
  );
}
