import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { derivedIdSchema, idSchema } from '../ids';
import {
  createByteCountSchema,
  MAX_PHOTO_BYTES,
  photoContentTypeSchema,
  type UploadTarget,
} from '../media';
import { ALL_ROLES } from '../roles';
import { MAX_MESSAGE_LENGTH } from './models';

const conversationInput = z.object({ conversationId: idSchema });
const existingMessageInput = conversationInput.extend({ messageId: derivedIdSchema });
const newMessageInput = conversationInput.extend({ messageId: idSchema });

export const inboxActions = {
  takeOverConversation: { roles: ALL_ROLES, input: conversationInput },
  handBackConversation: { roles: ALL_ROLES, input: conversationInput },
  closeConversation: { roles: ALL_ROLES, input: conversationInput },
  transferConversation: {
    roles: ALL_ROLES,
    input: conversationInput.extend({ assigneeId: idSchema }),
  },
  markConversationRead: { roles: ALL_ROLES, input: conversationInput },
  sendReply: {
    roles: ALL_ROLES,
    input: newMessageInput
      .extend({
        text: z
          .string()
          .trim()
          .max(MAX_MESSAGE_LENGTH, `A message can have up to ${MAX_MESSAGE_LENGTH} characters.`),
        hasAttachment: z.boolean().default(false),
      })
      .refine(reply => reply.text !== '' || reply.hasAttachment, {
        path: ['text'],
        message: 'Write a message first.',
      }),
  },
  retryReplyDelivery: { roles: ALL_ROLES, input: existingMessageInput },
  createAttachmentUpload: {
    roles: ALL_ROLES,
    input: newMessageInput.extend({
      contentType: photoContentTypeSchema,
      byteCount: createByteCountSchema('photo', MAX_PHOTO_BYTES),
    }),
    output: z.custom<UploadTarget>(),
  },
  getAttachmentUrl: {
    roles: ALL_ROLES,
    input: existingMessageInput,
    output: z.object({ url: z.string() }),
  },
} satisfies ActionTable;
