import type { RouteInput } from '../../simulator/client';

/** The password of every seeded user. */
export const TEST_PASSWORD = 'harbour-lane-demo';

export const CAFE_ID = 'harbour-lane';
export const CAFE = {
  name: 'Harbour Lane Cafe',
  timeZone: 'Europe/London',
  currency: 'GBP',
  locale: 'en-GB',
  tillIds: ['till-1', 'till-2'],
  bookingCapacity: 3,
} satisfies RouteInput<'business.upsert'>;

export const BIKE_SHOP_ID = 'quayside-cycles';
export const BIKE_SHOP = {
  name: 'Quayside Cycles',
  timeZone: 'Europe/Dublin',
  currency: 'EUR',
  locale: 'en-IE',
  tillIds: ['till-1'],
  bookingCapacity: 1,
} satisfies RouteInput<'business.upsert'>;

/** `emailSuffix` makes the address unique in a copy of a seeded business. */
export function getMemberEmail(firstName: string, emailSuffix = ''): string {
  return `${firstName.toLowerCase()}${emailSuffix}@example.com`;
}
