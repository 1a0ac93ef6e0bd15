import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { CHANNELS, MAX_MESSAGE_LENGTH } from '../../../contracts/inbox/models';
import { PHOTO_CONTENT_TYPES } from '../../../contracts/media';
import { enqueueJob } from '../jobs/job';
import { notifyUsers } from '../notifications/notifyUsers';
import { definePlatformRoute } from '../platform/platformRoute';
import { getAttachmentKey, getMessages } from './collections';
import { replyToCustomerJob } from './replyToCustomer';
import { readOrStartThread } from './thread';

export const customerSchema = z.object({
  conversationId: idSchema,
  channel: z.enum(CHANNELS),
  customerName: z.string().trim().min(1).max(120),
  customerHandle: z.string().trim().min(1).max(254),
});

export const receiveCustomerMessageRoute = definePlatformRoute({
  schema: customerSchema
    .extend({
      messageId: idSchema,
      text: z.string().trim().max(MAX_MESSAGE_LENGTH).default(''),
      image: z
        .object({ contentType: z.enum(PHOTO_CONTENT_TYPES), base64: z.base64().min(1) })
        .optional(),
      /** When the customer sent it, if the platform delivers it late. The reply window runs from then. */
      sentAt: z.iso.datetime({ offset: true }).optional(),
    })
    .refine(({ text, image }) => text !== '' || image, {
      path: ['text'],
      message: 'Expected text or an image',
    }),

  async handle({ messageId, text, image, sentAt, ...customer }, context) {
    const { conversationId } = customer;
    const messageRef = getMessages(context, conversationId).doc(messageId);
    const attachmentKey = image && getAttachmentKey(context, conversationId, messageId);
    if (image && attachmentKey && !(await messageRef.get()).exists) {
      await context.mediaStore.put(attachmentKey, {
        content: Buffer.from(image.base64, 'base64'),
        contentType: image.contentType,
      });
    }

    await context.firestore.runTransaction(async transaction => {
      const thread = await readOrStartThread(context, transaction, customer);
      if ((await transaction.get(messageRef)).exists) {
        return;
      }
      const { conversation } = thread;
      if (conversation.status === 'closed') {
        thread.setStatus('ai');
      }
      thread.addMessage({
        id: messageId,
        sender: 'customer',
        text,
        attachmentKey,
        deliveryState: 'sent',
      });
      const sentAtMs = Math.min(context.clock.getTimeMs(), sentAt ? Date.parse(sentAt) : Infinity);
      conversation.lastCustomerMessageAt = Timestamp.fromMillis(
        Math.max(sentAtMs, conversation.lastCustomerMessageAt?.toMillis() ?? 0),
      );
      conversation.unreadCount += 1;
      thread.save();

      if (conversation.status === 'ai') {
        enqueueJob(context, transaction, replyToCustomerJob, { conversationId, messageId });
      } else if (conversation.assigneeId) {
        notifyUsers(context, transaction, [conversation.assigneeId], {
          id: `customer_reply.${conversationId}.${messageId}`,
          kind: 'customer_reply',
          title: conversation.customerName,
          body: conversation.lastMessagePreview,
          target: { type: 'conversation', id: conversationId },
        });
      }
    });
  },
});
