import {
  getDocumentsPath,
  getStockIntakesPath,
  type HandwrittenDocument,
  type StockIntake,
} from '../../../contracts/pocket/models';
import type { DocumentSource, QuerySource } from './backend';

export function getIntakesSource(businessId: string): QuerySource<StockIntake> {
  return { path: getStockIntakesPath(businessId), orderBy: [['postedAt', 'desc']] };
}

export function getIntakeSource(businessId: string, intakeId: string): DocumentSource<StockIntake> {
  return { path: `${getStockIntakesPath(businessId)}/${intakeId}` };
}

export function getOwnDocumentsSource(
  businessId: string,
  userId: string,
): QuerySource<HandwrittenDocument> {
  return {
    path: getDocumentsPath(businessId),
    where: [['ownerId', '==', userId]],
    orderBy: [['savedAt', 'desc']],
  };
}

export function getHandwrittenDocumentSource(
  businessId: string,
  documentId: string,
): DocumentSource<HandwrittenDocument> {
  return { path: `${getDocumentsPath(businessId)}/${documentId}` };
}
