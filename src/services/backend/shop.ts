import { getTillApprovalsPath, type TillApproval } from '../../../contracts/shop/approvals';
import { getBookingsPath, type Booking } from '../../../contracts/shop/bookings';
import { getStockItemsPath, type IndexedStockItem } from '../../../contracts/shop/stock';
import { getReceiptsPath, type Receipt } from '../../../contracts/shop/takings';
import type { QuerySource } from './backend';

export function getReceiptsSource(businessId: string, date: string): QuerySource<Receipt> {
  return {
    path: getReceiptsPath(businessId),
    where: [['date', '==', date]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function getBookingsSource(businessId: string, date: string): QuerySource<Booking> {
  return {
    path: getBookingsPath(businessId),
    where: [['date', '==', date]],
    orderBy: [['startAt', 'asc']],
  };
}

export function getStockItemsSource(businessId: string): QuerySource<IndexedStockItem> {
  return { path: getStockItemsPath(businessId), orderBy: [['nameKey', 'asc']] };
}

/** Newest first. Every request has the same lifetime, so the pending ones are near the start. */
export function getTillApprovalsSource(businessId: string): QuerySource<TillApproval> {
  return { path: getTillApprovalsPath(businessId), orderBy: [['createdAt', 'desc']] };
}
