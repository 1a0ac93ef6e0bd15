import { z } from 'zod';
import { bookingVersionSchema } from '../../../../contracts/shop/actions';
import { BOOKING_STATES, bookingFieldsSchema } from '../../../../contracts/shop/bookings';
import { definePlatformRoute } from '../../platform/platformRoute';
import { getWallClock } from '../../timeZone';
import { instantSchema } from '../schemas';
import { changeBooking } from './changeBooking';

/** Accepts a past `startAt`, because the platform also imports history. */
export const upsertBookingRoute = definePlatformRoute({
  schema: bookingFieldsSchema.omit({ date: true, time: true }).extend({
    ...bookingVersionSchema.shape,
    startAt: instantSchema,
    state: z.enum(BOOKING_STATES).default('confirmed'),
  }),

  async handle({ bookingId, version, startAt, ...otherFields }, context) {
    const fields = { ...otherFields, startAt: Date.parse(startAt) };
    const booking = await changeBooking(context, {
      bookingId,
      version,
      updatedBy: null,
      fields,
      buildContent: (_, { timeZone }) => ({ ...fields, ...getWallClock(fields.startAt, timeZone) }),
    });
    return { version: booking.version };
  },
});
