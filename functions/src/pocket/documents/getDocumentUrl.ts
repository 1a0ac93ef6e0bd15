import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { readOwnDocument } from './readOwnDocument';

export const getDocumentUrl: ActionHandler<'getDocumentUrl'> = async ({ documentId }, context) => {
  const document = await readOwnDocument(context, documentId);
  if (!document) {
    throw new AppError({ code: 'not_found' });
  }
  return { url: await context.mediaStore.getUrl(document.docKey) };
};
