import { listData } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { enqueueJob, type Job } from '../jobs/job';
import {
  getConversations,
  getMessages,
  type StoredConversation,
  type StoredMessage,
} from './collections';
import { updateThread, type NewMessage, type Thread } from './thread';

/** After this many attempts, which take about 3 s, a message shows as failed with Retry. */
const MAX_DELIVERY_ATTEMPT_COUNT = 3;

async function deliverMessage(
  context: BusinessContext,
  conversation: StoredConversation,
  message: StoredMessage,
) {
  const { businessId, mediaStore, platformGateway } = context;
  await platformGateway.sendEvent({
    id: `message.${conversation.id}.${message.id}`,
    type: 'message.created',
    businessId,
    data: {
      conversationId: conversation.id,
      messageId: message.id,
      channel: conversation.channel,
      customerHandle: conversation.customerHandle,
      sender: message.sender,
      staffId: message.staffId,
      text: message.text,
      attachmentUrl: message.attachmentKey && (await mediaStore.getUrl(message.attachmentKey)),
      sentAt: message.sentAt.toDate().toISOString(),
    },
  });
  await getMessages(context, conversation.id).doc(message.id).update({ deliveryState: 'sent' });
}

function getPendingMessagesQuery(context: BusinessContext, conversationId: string) {
  return getMessages(context, conversationId)
    .where('deliveryState', '==', 'pending')
    .orderBy('sentAt');
}

function failPendingMessages(context: BusinessContext, conversationId: string): Promise<void> {
  return updateThread(context, conversationId, async thread => {
    const pendingMessages = await thread.transaction.get(
      getPendingMessagesQuery(context, conversationId),
    );
    pendingMessages.forEach(message =>
      thread.transaction.update(message.ref, { deliveryState: 'failed' }),
    );
    if (!pendingMessages.empty && thread.conversation.status === 'ai') {
      thread.requestPerson('passed_to_team', "The AI's reply couldn't be delivered.");
    }
  });
}

/** Delivers every pending message of a conversation, oldest first, so that their order is kept. */
export const deliverMessagesJob: Job<{ conversationId: string }> = {
  name: 'deliverMessages',
  async run({ conversationId }, context) {
    const [conversationSnapshot, pendingMessages] = await Promise.all([
      getConversations(context).doc(conversationId).get(),
      getPendingMessagesQuery(context, conversationId).get(),
    ]);
    const conversation = conversationSnapshot.data();
    if (!conversation) {
      return;
    }
    try {
      for (const message of listData(pendingMessages)) {
        await deliverMessage(context, conversation, message);
      }
    } catch (error) {
      if (context.failedAttemptCount + 1 < MAX_DELIVERY_ATTEMPT_COUNT) {
        throw error;
      }
      await failPendingMessages(context, conversationId);
    }
  },
};

/** Adds a pending message to the thread and delivers it once the transaction commits. */
export function sendToCustomer(
  context: BusinessContext,
  thread: Thread,
  message: Omit<NewMessage, 'deliveryState'>,
): void {
  thread.addMessage({ ...message, deliveryState: 'pending' });
  enqueueJob(context, thread.transaction, deliverMessagesJob, {
    conversationId: thread.conversation.id,
  });
}
