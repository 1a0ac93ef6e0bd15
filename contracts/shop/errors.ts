import type { Booking } from './bookings';

export type ShopErrorDetails =
  | { code: 'sku_taken'; sku: string; itemName: string }
  | { code: 'booking_in_past' }
  | { code: 'booking_time_skipped' }
  /** `bookings` fill the business's capacity at the first moment that has no room. */
  | { code: 'booking_clash'; bookings: Booking[] }
  /** `booking` is the newer version. */
  | { code: 'booking_changed'; booking: Booking }
  | { code: 'booking_cancelled' }
  | { code: 'approval_not_pending' };
