import { z } from 'zod';
import { bookingFieldsSchema, type BookingFields } from '../../../../../contracts/shop/bookings';
import { formatWallClock, type WallClock } from '../../../../../contracts/wallClock';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_PARTY_SIZE = 2;
const DEFAULT_TIME = '12:00';

const { durationMin, partySize } = bookingFieldsSchema.shape;
const numberText = z.string().transform(text => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));

const formFieldsSchema = bookingFieldsSchema.extend({
  durationMin: numberText.pipe(durationMin),
  partySize: numberText.pipe(partySize),
});

export type BookingFormValues = z.input<typeof formFieldsSchema>;

/** A start in the past is accepted only if it equals `savedStart`, so that old notes stay editable. */
export function createBookingFormSchema(getNow: () => WallClock, savedStart?: WallClock) {
  function isStartAllowed(start: WallClock): boolean {
    const isUnchanged = savedStart && formatWallClock(savedStart) === formatWallClock(start);
    return isUnchanged || formatWallClock(start) >= formatWallClock(getNow());
  }
  // `when` runs these checks even if another field is invalid.
  const options = { error: getErrorMessage({ code: 'booking_in_past' }), when: () => true };
  const isEarlierDay = ({ date }: WallClock) => date < getNow().date;
  return formFieldsSchema
    .refine(start => isStartAllowed(start) || !isEarlierDay(start), { ...options, path: ['date'] })
    .refine(start => isStartAllowed(start) || isEarlierDay(start), { ...options, path: ['time'] });
}

export function toFormValues(fields: BookingFields): BookingFormValues {
  const { customerName, date, time, notes } = fields;
  return {
    customerName,
    date,
    time,
    durationMin: String(fields.durationMin),
    partySize: String(fields.partySize),
    notes,
  };
}

/** Starts at noon, or at the next full hour if that is later on the same day. */
export function createDefaultFields(date: string, now: WallClock): BookingFields {
  const nextHour = Number(now.time.slice(0, 2)) + 1;
  const nextTime = nextHour < 24 ? `${nextHour}:00` : '23:59';
  return {
    customerName: '',
    date,
    time: date === now.date && now.time >= DEFAULT_TIME ? nextTime : DEFAULT_TIME,
    durationMin: DEFAULT_DURATION_MIN,
    partySize: DEFAULT_PARTY_SIZE,
    notes: '',
  };
}
