import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../../contracts/durations';
import { AppError } from '../../../../contracts/errors';
import {
  getBookingsPath,
  MAX_DURATION_MIN,
  NEW_BOOKING_VERSION,
  type Booking,
} from '../../../../contracts/shop/bookings';
import type { StoredBusiness } from '../../account/collections';
import { readBusiness } from '../../account/collections';
import { getCollection, listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { sendPlatformEvent } from '../../platform/sendPlatformEvent';
import { findClash, getEndMs } from './findClash';

type BookingContent = Omit<Booking, 'id' | 'version' | 'updatedBy'>;

interface BookingChange {
  bookingId: string;
  /** The version that the change was made from. */
  version: number;
  updatedBy: string | null;
  /** The requested values. If the stored booking has them all, the change is a repeat. */
  fields: Partial<BookingContent>;
  /** Returns the content to store, or throws a refusal. */
  buildContent(current: Booking | undefined, business: StoredBusiness): BookingContent;
}

export function getBookings({ firestore, businessId }: BusinessContext) {
  return getCollection<Booking<Timestamp>>(firestore, getBookingsPath(businessId));
}

function toBooking(stored: Booking<Timestamp>): Booking {
  return { ...stored, startAt: stored.startAt.toMillis() };
}

function hasFields(booking: Booking, fields: Partial<BookingContent>): boolean {
  return Object.entries(fields).every(([key, value]) => booking[key as keyof Booking] === value);
}

/** Returns true if `next` occupies a moment that `current` does not. */
function occupiesNewTime(current: Booking | undefined, next: Booking): boolean {
  const isWithinCurrent =
    current?.state === 'confirmed' &&
    next.startAt >= current.startAt &&
    getEndMs(next) <= getEndMs(current);
  return next.state === 'confirmed' && !isWithinCurrent;
}

async function assertHasCapacity(
  context: BusinessContext,
  transaction: Transaction,
  booking: Booking,
  capacity: number,
): Promise<void> {
  const query = getBookings(context)
    .where('startAt', '>', Timestamp.fromMillis(booking.startAt - MAX_DURATION_MIN * MINUTE_MS))
    .where('startAt', '<', Timestamp.fromMillis(getEndMs(booking)));
  const others = listData(await transaction.get(query))
    .filter(other => other.state === 'confirmed' && other.id !== booking.id)
    .map(toBooking);
  const bookings = findClash(booking, others, capacity);
  if (bookings.length > 0) {
    throw new AppError({ code: 'booking_clash', bookings });
  }
}

function sendChangeEvent(context: BusinessContext, transaction: Transaction, booking: Booking) {
  const { id, version, customerName, durationMin, partySize, notes, state, updatedBy } = booking;
  const startAt = new Date(booking.startAt).toISOString();
  sendPlatformEvent(context, transaction, {
    id: `booking.${id}.${version}`,
    type: 'booking.changed',
    data: {
      bookingId: id,
      version,
      customerName,
      startAt,
      durationMin,
      partySize,
      notes,
      state,
      updatedBy,
    },
  });
}

/** Applies `change` in one transaction and returns the booking. A member's change goes to the platform. */
export async function changeBooking(
  context: BusinessContext,
  { bookingId, version, updatedBy, fields, buildContent }: BookingChange,
): Promise<Booking> {
  const business = await readBusiness(context);
  const bookingRef = getBookings(context).doc(bookingId);

  return context.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(bookingRef)).data();
    const current = stored && toBooking(stored);
    if (current && hasFields(current, fields)) {
      return current;
    }
    if (version !== (current?.version ?? NEW_BOOKING_VERSION)) {
      throw new AppError(
        current ? { code: 'booking_changed', booking: current } : { code: 'not_found' },
      );
    }
    const content = buildContent(current, business);
    const next = { ...content, id: bookingId, version: version + 1, updatedBy };
    if (occupiesNewTime(current, next)) {
      await assertHasCapacity(context, transaction, next, business.bookingCapacity);
    }
    transaction.set(bookingRef, { ...next, startAt: Timestamp.fromMillis(next.startAt) });
    if (updatedBy !== null) {
      sendChangeEvent(context, transaction, next);
    }
    return next;
  });
}
