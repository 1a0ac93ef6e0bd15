import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { requireData } from '../database/documents';
import { getMessages } from './collections';

export const getAttachmentUrl: ActionHandler<'getAttachmentUrl'> = async (
  { conversationId, messageId },
  context,
) => {
  const { attachmentKey } = requireData(
    await getMessages(context, conversationId).doc(messageId).get(),
  );
  if (!attachmentKey) {
    throw new AppError({ code: 'not_found' });
  }
  return { url: await context.mediaStore.getUrl(attachmentKey) };
};
