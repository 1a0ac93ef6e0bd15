import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { ALL_ROLES } from '../roles';

export const accountActions = {
  setOnDuty: { roles: ALL_ROLES, input: z.object({ onDuty: z.boolean() }) },
  registerPushToken: {
    roles: ALL_ROLES,
    input: z.object({ token: idSchema, platform: z.enum(['ios', 'android']) }),
  },
  endSession: { roles: ALL_ROLES, input: z.object({ pushToken: idSchema }) },
} satisfies ActionTable;
