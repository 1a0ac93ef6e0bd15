import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';
import { quantitySchema, toQuantityMilli } from '../../../../contracts/quantity';
import { PAYMENT_TYPES } from '../../../../contracts/shop/takings';
import { readBusiness } from '../../account/collections';
import type { BusinessContext } from '../../dependencies';
import { PlatformError } from '../../platform/platformError';
import { definePlatformRoute } from '../../platform/platformRoute';
import { getWallClock } from '../../timeZone';
import { amountSchema, createBatchSchema, instantSchema } from '../schemas';
import { getDailyTotalsRef, getReceipts } from './collections';
import { addReceipt, createEmptyTotals, type DailyTotals } from './dailyTotals';

const receiptSchema = z.object({
  receiptId: idSchema,
  number: z.string().trim().min(1).max(40),
  totalMinor: amountSchema,
  currency: z.string().length(3).toUpperCase(),
  paymentType: z.enum(PAYMENT_TYPES),
  createdAt: instantSchema,
  lines: z
    .array(
      z.object({
        name: z.string().trim().min(1).max(200),
        quantity: quantitySchema,
        priceMinor: amountSchema,
      }),
    )
    .max(500),
});

export type ReceiptInput = z.output<typeof receiptSchema>;

function toIncrements(amounts: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(amounts).map(([key, amount]) => [key, FieldValue.increment(amount)]),
  );
}

/** Increments need no read of the day's document, so concurrent tills do not abort each other. */
function toUpdate({ totalsByPaymentType, totalsByMinute, ...counters }: DailyTotals) {
  return {
    ...toIncrements(counters),
    totalsByPaymentType: toIncrements(totalsByPaymentType),
    totalsByMinute: toIncrements(totalsByMinute),
  };
}

/** Stores each receipt whose id is new and adds it to its day's totals, in one transaction. */
export async function createReceipts(context: BusinessContext, receipts: ReceiptInput[]) {
  const { currency, timeZone } = await readBusiness(context);
  const mismatch = receipts.find(receipt => receipt.currency !== currency);
  if (mismatch) {
    const message = `Receipt "${mismatch.receiptId}" has currency "${mismatch.currency}", expected "${currency}"`;
    throw new PlatformError(409, 'currency_mismatch', message);
  }
  const getRef = (receiptId: string) => getReceipts(context).doc(receiptId);

  await context.firestore.runTransaction(async transaction => {
    const stored = await transaction.getAll(...receipts.map(({ receiptId }) => getRef(receiptId)));
    const newReceipts = receipts.filter((_, index) => !stored[index]?.exists);
    const totalsByDate = new Map<string, DailyTotals>();

    for (const { receiptId, createdAt, lines, ...fields } of newReceipts) {
      const createdAtMs = Date.parse(createdAt);
      const { date, time } = getWallClock(createdAtMs, timeZone);
      transaction.create(getRef(receiptId), {
        ...fields,
        id: receiptId,
        createdAt: Timestamp.fromMillis(createdAtMs),
        date,
        lines: lines.map(({ quantity, ...line }) => ({
          ...line,
          quantityMilli: toQuantityMilli(quantity),
        })),
      });
      const totals = totalsByDate.get(date) ?? createEmptyTotals();
      addReceipt(totals, fields, time);
      totalsByDate.set(date, totals);
    }
    for (const [date, totals] of totalsByDate) {
      transaction.set(getDailyTotalsRef(context, date, currency), toUpdate(totals), {
        merge: true,
      });
    }
  });
}

export const createReceiptsRoute = definePlatformRoute({
  schema: z.object({ receipts: createBatchSchema(receiptSchema, 'receiptId') }),
  handle: ({ receipts }, context) => createReceipts(context, receipts),
});
