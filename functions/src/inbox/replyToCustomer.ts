import type { Job } from '../jobs/job';
import { getMessages } from './collections';
import { composeAiReply } from './composeAiReply';
import { sendToCustomer } from './deliverMessages';
import { isReplyWindowOpen } from './guards';
import { updateThread } from './thread';

export const replyToCustomerJob: Job<{ conversationId: string; messageId: string }> = {
  name: 'replyToCustomer',
  async run({ conversationId, messageId }, context) {
    const messages = getMessages(context, conversationId);
    const message = (await messages.doc(messageId).get()).data();
    if (!message) {
      return;
    }
    const { text, handoffEvent } = await composeAiReply(context, message);

    await updateThread(context, conversationId, async thread => {
      const { conversation } = thread;
      const replyId = `${messageId}.reply`;
      const existingReply = await thread.transaction.get(messages.doc(replyId));
      // A status change since the message means that a person acted while the reply was composed.
      const hasStatusChanged = conversation.statusChangedAt.toMillis() > message.sentAt.toMillis();
      if (existingReply.exists || hasStatusChanged) {
        return;
      }
      if (!isReplyWindowOpen(context, conversation)) {
        return thread.requestPerson('passed_to_team', conversation.lastMessagePreview);
      }

      const customerPreview = conversation.lastMessagePreview;
      sendToCustomer(context, thread, { id: replyId, sender: 'ai', text });
      if (handoffEvent) {
        // The list shows what a waiting customer wrote, not the AI's acknowledgement.
        conversation.lastMessagePreview = customerPreview;
        thread.requestPerson(handoffEvent, message.text || 'Photo');
      } else {
        conversation.unreadCount = Math.max(0, conversation.unreadCount - 1);
      }
    });
  },
};
