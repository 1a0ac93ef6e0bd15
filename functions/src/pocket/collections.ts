import type { Timestamp } from 'firebase-admin/firestore';
import {
  getDocumentsPath,
  getStockIntakesPath,
  type HandwrittenDocument,
  type StockIntake,
} from '../../../contracts/pocket/models';
import { getCollection } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export type StoredIntake = StockIntake<Timestamp>;
export type StoredDocument = HandwrittenDocument<Timestamp>;

export function getStockIntakes({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredIntake>(firestore, getStockIntakesPath(businessId));
}

export function getDocuments({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredDocument>(firestore, getDocumentsPath(businessId));
}

export function getIntakePhotoKey(
  { businessId }: BusinessContext,
  intakeId: string,
  pageId: string,
): string {
  return `${getStockIntakesPath(businessId)}/${intakeId}/${pageId}`;
}

export function getDocxKey({ businessId }: BusinessContext, documentId: string): string {
  return `${getDocumentsPath(businessId)}/${documentId}/document.docx`;
}
