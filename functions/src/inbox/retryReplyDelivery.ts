import type { ActionHandler } from '../actions/actionHandler';
import { requireData } from '../database/documents';
import { enqueueJob } from '../jobs/job';
import { getMessages } from './collections';
import { deliverMessagesJob } from './deliverMessages';
import { assertCanReply } from './guards';
import { updateThread } from './thread';

export const retryReplyDelivery: ActionHandler<'retryReplyDelivery'> = (
  { conversationId, messageId },
  context,
) =>
  updateThread(context, conversationId, async ({ conversation, transaction }) => {
    const messageRef = getMessages(context, conversationId).doc(messageId);
    if (requireData(await transaction.get(messageRef)).deliveryState !== 'failed') {
      return;
    }
    await assertCanReply(context, conversation);
    transaction.update(messageRef, { deliveryState: 'pending' });
    enqueueJob(context, transaction, deliverMessagesJob, { conversationId });
  });
