import type { Timestamp } from 'firebase-admin/firestore';
import { getNoticesPath, type Notice } from '../../../contracts/notices/models';
import { getCollection } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export type StoredNotice = Notice<Timestamp>;

export function getNotices({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredNotice>(firestore, getNoticesPath(businessId));
}

export function getActiveNoticesQuery(context: BusinessContext) {
  return getNotices(context).where('state', '==', 'active');
}
