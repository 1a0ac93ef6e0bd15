import { listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { getDocuments } from '../collections';
import { removeDocument } from './deleteDocument';

/** Removes the user's handwritten documents with their files. */
export async function eraseDocumentsData(context: BusinessContext, userId: string): Promise<void> {
  const documents = listData(await getDocuments(context).where('ownerId', '==', userId).get());
  await Promise.all(documents.map(document => removeDocument(context, document)));
}
