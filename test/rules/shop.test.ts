import { getBusinessPath } from '../../contracts/paths';
import { getTillApprovalsPath } from '../../contracts/shop/approvals';
import { getBookingsPath } from '../../contracts/shop/bookings';
import { getStockItemsPath } from '../../contracts/shop/stock';
import { getDailyTotalsPath, getReceiptsPath } from '../../contracts/shop/takings';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, MANAGERS } from '../support/rules/rulesEnvironment';

const READ_BY_MANAGERS = { get: MANAGERS, list: MANAGERS };

describeAccess('a receipt', {
  path: `${getReceiptsPath(BUSINESS_ID)}/receipt-1`,
  data: { totalMinor: 360 },
  allowed: READ_BY_MANAGERS,
});

describeAccess('a booking', {
  path: `${getBookingsPath(BUSINESS_ID)}/booking-1`,
  data: { customerName: 'Sam Patel', updatedBy: 'manager' },
  allowed: READ_BY_MANAGERS,
});

describeAccess('a stock item', {
  path: `${getStockItemsPath(BUSINESS_ID)}/item-1`,
  data: { quantityMilli: 1000 },
  allowed: READ_BY_MANAGERS,
});

describeAccess('a till approval', {
  path: `${getTillApprovalsPath(BUSINESS_ID)}/approval-1`,
  data: { state: 'pending', requestedBy: 'staff' },
  changes: { state: 'approved' },
  allowed: READ_BY_MANAGERS,
});

describeAccess("a day's totals", {
  path: `${getDailyTotalsPath(BUSINESS_ID)}/2026-03-10.GBP`,
  data: { receiptCount: 1 },
  allowed: {},
});

describeAccess('a stock adjustment record', {
  path: `${getBusinessPath(BUSINESS_ID)}/stockAdjustments/adjustment-1`,
  data: { appliedAt: new Date(0) },
  allowed: {},
});
