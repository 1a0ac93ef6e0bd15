import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { MAX_NOTICE_BODY_LENGTH, MAX_NOTICE_TITLE_LENGTH } from './models';

export const noticeContentSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(MAX_NOTICE_TITLE_LENGTH, `A title can have up to ${MAX_NOTICE_TITLE_LENGTH} characters.`),
  body: z
    .string()
    .trim()
    .min(1, 'Write what the team needs to know.')
    .max(MAX_NOTICE_BODY_LENGTH, `A notice can have up to ${MAX_NOTICE_BODY_LENGTH} characters.`),
});

const noticeInput = z.object({ noticeId: idSchema });

export const noticeActions = {
  createNotice: { roles: MANAGER_ROLES, input: noticeInput.extend(noticeContentSchema.shape) },
  acknowledgeNotice: { roles: ALL_ROLES, input: noticeInput },
  withdrawNotice: { roles: MANAGER_ROLES, input: noticeInput },
} satisfies ActionTable;
