import { MINUTE_MS } from '../../contracts/durations';
import { APPROVAL_LIFETIME_MS } from '../../contracts/shop/approvals';
import { NEW_BOOKING_VERSION } from '../../contracts/shop/bookings';
import { addDays } from '../../contracts/wallClock';
import { getTimestamp } from '../../functions/src/database/documents';
import {
  getTillApprovals,
  type StoredApproval,
} from '../../functions/src/shop/approvals/approvals';
import { callPlatform } from '../simulator/client';
import type { Shop } from './account';
import { createAdminContext } from './admin';
import { getCafeTimeMs, getCafeToday } from './cafeTime';
import { CAFE_BOOKINGS } from './data/bookings';
import { CAFE } from './data/shops';
import { CAFE_STOCK } from './data/stock';
import { seedReceipts } from './receipts';

async function seedBookings({ businessId }: Shop): Promise<void> {
  for (const [index, { dayOffset, time, ...fields }] of CAFE_BOOKINGS.entries()) {
    const startMs = getCafeTimeMs(addDays(getCafeToday(), dayOffset), time);
    await callPlatform('booking.upsert', businessId, {
      ...fields,
      bookingId: `booking-${index + 1}`,
      version: NEW_BOOKING_VERSION,
      startAt: new Date(startMs).toISOString(),
    });
  }
}

/** Writes directly to Firestore, so that the requests have past times and notify nobody. */
async function seedApprovals({ businessId, owner, manager, ben, priya, jo }: Shop): Promise<void> {
  const context = createAdminContext(businessId);

  function addApproval(minutesAgo: number, fields: Partial<StoredApproval>) {
    const getTime = (offsetMs = 0) =>
      getTimestamp(context.clock, offsetMs - minutesAgo * MINUTE_MS);
    const approvalRef = getTillApprovals(context).doc();
    return approvalRef.set({
      id: approvalRef.id,
      type: fields.amountMinor ? 'refund' : 'drawer_open',
      amountMinor: null,
      currency: CAFE.currency,
      tillId: 'till-1',
      tillName: 'Front counter',
      requestedBy: ben.id,
      reason: '',
      state: 'pending',
      createdAt: getTime(),
      expiresAt: getTime(APPROVAL_LIFETIME_MS),
      decidedBy: null,
      decidedAt: fields.decidedBy ? getTime(MINUTE_MS) : null,
      ...fields,
    });
  }

  await Promise.all([
    addApproval(0, {
      amountMinor: 1200,
      reason: 'Wrong cake boxed. The customer brought it back unopened.',
    }),
    addApproval(55, {
      requestedBy: priya.id,
      reason: 'Change for a £50 note',
      state: 'approved',
      decidedBy: owner.id,
    }),
    addApproval(140, {
      amountMinor: 360,
      requestedBy: manager.id,
      reason: 'Charged twice for a flat white',
      state: 'approved',
      decidedBy: manager.id,
    }),
    addApproval(1300, {
      amountMinor: 2480,
      requestedBy: jo.id,
      reason: 'No receipt',
      state: 'denied',
      decidedBy: owner.id,
    }),
    addApproval(1500, { reason: 'Counting the float', state: 'expired' }),
  ]);
}

export async function seedShop(shop: Shop): Promise<void> {
  await Promise.all([
    seedReceipts(createAdminContext(shop.businessId)),
    seedBookings(shop),
    seedApprovals(shop),
    callPlatform('stock_items.upsert', shop.businessId, { items: CAFE_STOCK }),
  ]);
}
