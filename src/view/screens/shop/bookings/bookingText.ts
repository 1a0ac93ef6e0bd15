import type { Booking } from '../../../../../contracts/shop/bookings';
import type { Formatter } from '../../../../shared/utils/createFormatter';
import { formatCount } from '../../../../shared/utils/formatText';
import { SHORT_DATE } from '../dateOptions';

export function formatPartySize(partySize: number): string {
  return formatCount(partySize, 'person', 'people');
}

/** Returns "4 bookings · 16 people", counting the confirmed ones. */
export function summarizeBookings(bookings: readonly Booking[]): string {
  const confirmed = bookings.filter(({ state }) => state === 'confirmed');
  const personCount = confirmed.reduce((sum, { partySize }) => sum + partySize, 0);
  return confirmed.length === 0
    ? 'Nothing booked'
    : `${formatCount(confirmed.length, 'booking')} · ${formatPartySize(personCount)}`;
}

/** Returns "Tue 12 Jan, 12:00 · 60 min · 4 people". */
export function describeBooking(
  { date, time, durationMin, partySize }: Booking,
  { formatCalendarDate, formatClockTime }: Formatter,
): string {
  const start = `${formatCalendarDate(date, SHORT_DATE)}, ${formatClockTime(time)}`;
  return `${start} · ${durationMin} min · ${formatPartySize(partySize)}`;
}
