import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { definePlatformRoute } from '../platform/platformRoute';
import { getBusinessRef } from './collections';

const CURRENCY_MESSAGE = 'Expected an ISO 4217 code such as "GBP"';

/** Returns false if `construct` throws, as an Intl constructor does for an unknown identifier. */
function isAcceptedByIntl(construct: () => unknown): boolean {
  try {
    construct();
    return true;
  } catch {
    return false;
  }
}

export const upsertBusinessRoute = definePlatformRoute({
  createsBusiness: true,
  schema: z.object({
    name: z.string().trim().min(1).max(120),
    timeZone: z
      .string()
      .max(64)
      .refine(
        timeZone => isAcceptedByIntl(() => new Intl.DateTimeFormat('en', { timeZone })),
        'Expected an IANA time zone such as "Europe/London"',
      ),
    currency: z
      .string()
      .length(3, { abort: true, error: CURRENCY_MESSAGE })
      .toUpperCase()
      .refine(currency => Intl.supportedValuesOf('currency').includes(currency), CURRENCY_MESSAGE),
    locale: z
      .string()
      .max(35)
      .refine(
        locale => isAcceptedByIntl(() => new Intl.Locale(locale)),
        'Expected a BCP 47 tag such as "en-GB"',
      ),
    tillIds: z.array(idSchema).max(100).default([]),
    bookingCapacity: z.int().min(1).max(1000).default(1),
  }),
  handle: (fields, context) =>
    context.firestore.runTransaction(async transaction => {
      const businessRef = getBusinessRef(context);
      const existing = (await transaction.get(businessRef)).data();
      transaction.set(businessRef, {
        id: context.businessId,
        deletionRequestedAt: null,
        ...existing,
        ...fields,
      });
    }),
});
