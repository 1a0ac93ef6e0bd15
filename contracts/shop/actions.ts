import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { MANAGER_ROLES } from '../roles';
import { DECISIONS } from './approvals';
import { bookingFieldsSchema } from './bookings';
import { MAX_ITEM_NAME_LENGTH, type StockItem } from './stock';
import type { Takings } from './takings';

export const bookingVersionSchema = z.object({ bookingId: idSchema, version: z.int().min(0) });

export const shopActions = {
  getTakings: {
    roles: MANAGER_ROLES,
    input: z.object({ date: z.iso.date() }),
    output: z.custom<Takings>(),
  },
  saveBooking: {
    roles: MANAGER_ROLES,
    input: bookingFieldsSchema.extend(bookingVersionSchema.shape),
  },
  cancelBooking: { roles: MANAGER_ROLES, input: bookingVersionSchema },
  searchStock: {
    roles: MANAGER_ROLES,
    input: z.object({
      text: z
        .string()
        .max(MAX_ITEM_NAME_LENGTH, `A search can have up to ${MAX_ITEM_NAME_LENGTH} characters.`),
    }),
    output: z.custom<{ items: StockItem[]; hasMore: boolean }>(),
  },
  decideTillApproval: {
    roles: MANAGER_ROLES,
    input: z.object({ approvalId: idSchema, decision: z.enum(DECISIONS) }),
  },
} satisfies ActionTable;
