import { HOUR_MS } from '../../contracts/durations';
import type { PaymentType } from '../../contracts/shop/takings';
import { addDays } from '../../contracts/wallClock';
import type { BusinessContext } from '../../functions/src/dependencies';
import { createReceipts, type ReceiptInput } from '../../functions/src/shop/takings/createReceipts';
import { getCafeTimeMs, getCafeToday } from './cafeTime';
import { CAFE_MENU, createReceiptLine, sumLines } from './data/menu';
import { CAFE } from './data/shops';

const CLOSING_TIME = '17:00';
/** The receipts in each of the ten opening hours. */
const RECEIPT_COUNTS = [4, 9, 13, 8, 7, 12, 14, 9, 6, 4];
const SALE_DAYS = [
  { dayOffset: -7, firstNumber: 9801, salesFactor: 0.9 },
  { dayOffset: -1, firstNumber: 10301, salesFactor: 0.6 },
  { dayOffset: 0, firstNumber: 10401, salesFactor: 1 },
];

function getPaymentType(number: number): PaymentType {
  if (number % 19 === 0) {
    return 'other';
  }
  return number % 4 === 0 ? 'cash' : 'card';
}

function createReceipt(number: number, timeMs: number): ReceiptInput {
  const isRefund = number % 45 === 0;
  const lines = isRefund
    ? [{ name: 'Lemon drizzle loaf', quantity: 1, priceMinor: -1200 }]
    : CAFE_MENU.filter((_, index) => (number + index) % (3 + (number % 5)) === 0).map(
        (item, index) => createReceiptLine(item, 1 + ((number + index) % 2)),
      );
  return {
    receiptId: `receipt-${number}`,
    number: String(number),
    totalMinor: sumLines(lines),
    currency: CAFE.currency,
    paymentType: getPaymentType(number),
    createdAt: new Date(timeMs).toISOString(),
    lines,
  };
}

/** Each day ends at closing time, or at the current time of day if that is earlier. */
export async function seedReceipts(context: BusinessContext): Promise<void> {
  const today = getCafeToday();
  const timeToClosingMs = Math.max(0, getCafeTimeMs(today, CLOSING_TIME) - Date.now());

  for (const { dayOffset, firstNumber, salesFactor } of SALE_DAYS) {
    const date = addDays(today, dayOffset);
    const endMs = getCafeTimeMs(date, CLOSING_TIME) - timeToClosingMs;
    const startMs = Math.max(getCafeTimeMs(date, '00:00'), endMs - RECEIPT_COUNTS.length * HOUR_MS);
    const periodMs = (endMs - startMs) / RECEIPT_COUNTS.length;
    const timesMs = RECEIPT_COUNTS.flatMap((fullCount, periodIndex) => {
      const count = Math.round(fullCount * salesFactor);
      return Array.from(
        { length: count },
        (_, index) => startMs + (periodIndex + index / count) * periodMs,
      );
    });
    const receipts = timesMs.map((timeMs, index) => createReceipt(firstNumber + index, timeMs));
    await createReceipts(context, receipts);
  }
}
