import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { requireData } from '../database/documents';
import { getAttachmentKey, getConversations, getMessages } from './collections';
import { assertCanReply } from './guards';

export const createAttachmentUpload: ActionHandler<'createAttachmentUpload'> = async (
  { conversationId, messageId, ...metadata },
  context,
) => {
  const [conversation, message] = await Promise.all([
    getConversations(context).doc(conversationId).get(),
    getMessages(context, conversationId).doc(messageId).get(),
  ]);
  if (message.exists) {
    throw new AppError({ code: 'already_attached' });
  }
  await assertCanReply(context, requireData(conversation));
  return context.mediaStore.getUploadTarget(
    getAttachmentKey(context, conversationId, messageId),
    metadata,
  );
};
