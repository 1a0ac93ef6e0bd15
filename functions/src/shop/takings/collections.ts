import type { Timestamp } from 'firebase-admin/firestore';
import {
  getDailyTotalsPath,
  getReceiptsPath,
  type Receipt,
} from '../../../../contracts/shop/takings';
import { getCollection } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import type { DailyTotals } from './dailyTotals';

export function getReceipts({ firestore, businessId }: BusinessContext) {
  return getCollection<Receipt<Timestamp>>(firestore, getReceiptsPath(businessId));
}

/** The id includes the currency, so that a change of currency never adds unlike amounts. */
export function getDailyTotalsRef(context: BusinessContext, date: string, currency: string) {
  const path = getDailyTotalsPath(context.businessId);
  return getCollection<DailyTotals>(context.firestore, path).doc(`${date}.${currency}`);
}
