import type { ActionHandler } from '../../actions/actionHandler';
import type { BusinessContext } from '../../dependencies';
import { getDocuments, type StoredDocument } from '../collections';
import { readOwnDocument } from './readOwnDocument';

/** Removes the file first, so that a failure leaves the record from which to try again. */
export async function removeDocument(
  context: BusinessContext,
  { id, docKey }: StoredDocument,
): Promise<void> {
  await context.mediaStore.remove(docKey);
  await getDocuments(context).doc(id).delete();
}

export const deleteDocument: ActionHandler<'deleteDocument'> = async ({ documentId }, context) => {
  const document = await readOwnDocument(context, documentId);
  if (document) {
    await removeDocument(context, document);
  }
};
