import { z } from 'zod';
import { getBusinessPath } from '../paths';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const MAX_PARTY_SIZE = 50;
const MAX_NOTES_LENGTH = 1000;
const MAX_NAME_LENGTH = 120;
export const BOOKING_STATES = ['confirmed', 'cancelled'] as const;

/** The `version` with which a booking is created. */
export const NEW_BOOKING_VERSION = 0;

const DURATION_MESSAGE = `A booking lasts ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`;
const PARTY_SIZE_MESSAGE = `A party has 1 to ${MAX_PARTY_SIZE} people.`;

/** The fields that a manager edits. `date` and `time` are wall-clock values of the business. */
export const bookingFieldsSchema = z.object({
  customerName: z
    .string()
    .trim()
    .min(1, "Enter the customer's name.")
    .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
  date: z.iso.date('Choose a date.').regex(/^2/, 'Choose a date.'),
  time: z.iso.time({ precision: -1, error: 'Choose a start time.' }),
  durationMin: z
    .int(DURATION_MESSAGE)
    .min(MIN_DURATION_MIN, DURATION_MESSAGE)
    .max(MAX_DURATION_MIN, DURATION_MESSAGE),
  partySize: z
    .int(PARTY_SIZE_MESSAGE)
    .min(1, PARTY_SIZE_MESSAGE)
    .max(MAX_PARTY_SIZE, PARTY_SIZE_MESSAGE),
  notes: z
    .string()
    .trim()
    .max(MAX_NOTES_LENGTH, 'Notes can have up to 1,000 characters.')
    .default(''),
});

export type BookingFields = z.output<typeof bookingFieldsSchema>;

export interface Booking<Time = number> extends BookingFields {
  id: string;
  /** The instant of `date` and `time`. */
  startAt: Time;
  state: (typeof BOOKING_STATES)[number];
  /** Increases by 1 with each change. A change names the version that it was made from. */
  version: number;
  /** The member who made the last change, or null if the platform made it. */
  updatedBy: string | null;
}

export function getBookingsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/bookings`;
}
