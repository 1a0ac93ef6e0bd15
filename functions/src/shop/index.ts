import type { shopActions } from '../../../contracts/shop/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { createTillApprovalRoute } from './approvals/createTillApproval';
import { decideTillApproval } from './approvals/decideTillApproval';
import { expireTillApprovalJob } from './approvals/expireTillApproval';
import { getTillApprovalRoute } from './approvals/getTillApproval';
import { cancelBooking } from './bookings/cancelBooking';
import { saveBooking } from './bookings/saveBooking';
import { upsertBookingRoute } from './bookings/upsertBooking';
import { adjustStockRoute } from './stock/adjustStock';
import { searchStock } from './stock/searchStock';
import { upsertStockItemsRoute } from './stock/upsertStockItems';
import { createReceiptsRoute } from './takings/createReceipts';
import { getTakings } from './takings/getTakings';

export const shopHandlers: ActionHandlers<typeof shopActions> = {
  cancelBooking,
  decideTillApproval,
  getTakings,
  saveBooking,
  searchStock,
};

export const shopRoutes = {
  'booking.upsert': upsertBookingRoute,
  'receipts.create': createReceiptsRoute,
  'stock.adjust': adjustStockRoute,
  'stock_items.upsert': upsertStockItemsRoute,
  'till_approval.create': createTillApprovalRoute,
  'till_approval.get': getTillApprovalRoute,
};

export const shopJobs = [expireTillApprovalJob];
