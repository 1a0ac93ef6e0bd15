import type { ShopErrorDetails } from '../../../contracts/shop/errors';
import type { ErrorMessages } from './errorMessages';

export const shopErrorMessages: ErrorMessages<ShopErrorDetails> = {
  sku_taken: ({ sku, itemName }) => `${itemName} already has the SKU ${sku}.`,
  booking_in_past: "The start time can't be in the past.",
  booking_time_skipped: 'The clocks go forward that day and skip this time. Choose another.',
  booking_clash: 'That time is fully booked.',
  booking_changed: 'This booking has just been changed.',
  booking_cancelled: 'This booking has been cancelled.',
  approval_not_pending: 'No longer pending',
};
