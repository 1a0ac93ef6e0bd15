import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { ALL_ROLES } from '../roles';
import { DELETION_SCOPES } from './deletion';

const deletionInput = z.object({ scope: z.enum(DELETION_SCOPES) });

export const accountActions = {
  requestDeletion: { roles: ALL_ROLES, input: deletionInput },
  cancelDeletion: { roles: ALL_ROLES, input: deletionInput },
  setOnDuty: { roles: ALL_ROLES, input: z.object({ onDuty: z.boolean() }) },
  registerPushToken: {
    roles: ALL_ROLES,
    input: z.object({ token: idSchema, platform: z.enum(['ios', 'android']) }),
  },
  endSession: { roles: ALL_ROLES, input: z.object({ pushToken: idSchema }) },
} satisfies ActionTable;
