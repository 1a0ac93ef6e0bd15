import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { ALL_ROLES } from '../roles';
import { MAX_ASSISTANT_MESSAGE_LENGTH } from './models';

export const assistantActions = {
  askAssistant: {
    roles: ALL_ROLES,
    input: z.object({
      messageId: idSchema,
      text: z
        .string()
        .trim()
        .min(1, 'Write a message first.')
        .max(
          MAX_ASSISTANT_MESSAGE_LENGTH,
          `A message can have up to ${MAX_ASSISTANT_MESSAGE_LENGTH} characters.`,
        ),
    }),
  },
  clearAssistantChat: { roles: ALL_ROLES, input: z.object({}) },
  decideAssistantTask: {
    roles: ALL_ROLES,
    input: z.object({ taskId: idSchema, decision: z.enum(['approved', 'rejected']) }),
  },
} satisfies ActionTable;
