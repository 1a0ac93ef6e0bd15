import { AppError } from '../../../../contracts/errors';
import type { ActionContext } from '../../actions/actionHandler';
import { getDocuments, type StoredDocument } from '../collections';

/** Resolves to undefined if the document does not exist. Throws `forbidden` if another user owns it. */
export async function readOwnDocument(
  context: ActionContext,
  documentId: string,
): Promise<StoredDocument | undefined> {
  const document = (await getDocuments(context).doc(documentId).get()).data();
  if (document && document.ownerId !== context.user.id) {
    throw new AppError({ code: 'forbidden' });
  }
  return document;
}
