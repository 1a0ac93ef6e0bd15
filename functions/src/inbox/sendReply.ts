import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { getAttachmentKey, getMessages } from './collections';
import { sendToCustomer } from './deliverMessages';
import { assertCanReply } from './guards';
import { updateThread } from './thread';

export const sendReply: ActionHandler<'sendReply'> = async (
  { conversationId, messageId, text, hasAttachment },
  context,
) => {
  const attachmentKey = hasAttachment
    ? getAttachmentKey(context, conversationId, messageId)
    : undefined;
  if (attachmentKey && !(await context.mediaStore.getMetadata(attachmentKey))) {
    throw new AppError({ code: 'upload_failed' });
  }

  await updateThread(context, conversationId, async thread => {
    const existing = await thread.transaction.get(
      getMessages(context, conversationId).doc(messageId),
    );
    if (existing.exists) {
      return;
    }
    await assertCanReply(context, thread.conversation);
    sendToCustomer(context, thread, {
      id: messageId,
      sender: 'staff',
      staffId: context.user.id,
      text,
      attachmentKey,
    });
    thread.conversation.unreadCount = 0;
  });
};
