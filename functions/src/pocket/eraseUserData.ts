import { listData } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { getDocuments } from './collections';
import { removeDocument } from './documents/deleteDocument';

/** Erases the user's handwritten documents. Posted intakes belong to the business and remain. */
export async function erasePocketData(context: BusinessContext, userId: string): Promise<void> {
  const documents = listData(await getDocuments(context).where('ownerId', '==', userId).get());
  await Promise.all(documents.map(document => removeDocument(context, document)));
}
