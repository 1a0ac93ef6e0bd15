import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { bookingDateSelected, selectBookingDate } from '../../../../shared/redux/shopSlice';
import { useToday } from '../useToday';

/** The day of the bookings list. The form sets it too, so that a saved booking is in view. */
export function useBookingDate() {
  const dispatch = useAppDispatch();
  const today = useToday();
  return {
    today,
    date: useAppSelector(selectBookingDate) ?? today,
    selectDate: (date: string) => dispatch(bookingDateSelected(date === today ? null : date)),
  };
}
