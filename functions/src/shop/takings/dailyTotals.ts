import type { PaymentType, Takings } from '../../../../contracts/shop/takings';

const HOURS_PER_DAY = 24;

/** The running totals of one business day, so that a query reads no receipts. */
export interface DailyTotals {
  receiptCount: number;
  refundCount: number;
  refundTotalMinor: number;
  totalsByPaymentType: Record<PaymentType, number>;
  /** Keyed by wall-clock time, HH:mm. */
  totalsByMinute: Record<string, number>;
}

export function createEmptyTotals(): DailyTotals {
  return {
    receiptCount: 0,
    refundCount: 0,
    refundTotalMinor: 0,
    totalsByPaymentType: { card: 0, cash: 0, other: 0 },
    totalsByMinute: {},
  };
}

/** Mutates `totals`. `time` is the receipt's wall-clock time. */
export function addReceipt(
  totals: DailyTotals,
  { totalMinor, paymentType }: { totalMinor: number; paymentType: PaymentType },
  time: string,
): void {
  totals.receiptCount += 1;
  totals.totalsByPaymentType[paymentType] += totalMinor;
  totals.totalsByMinute[time] = (totals.totalsByMinute[time] ?? 0) + totalMinor;
  if (totalMinor < 0) {
    totals.refundCount += 1;
    totals.refundTotalMinor += totalMinor;
  }
}

export function sumMinutes(totals: DailyTotals, isIncluded: (time: string) => boolean): number {
  return Object.entries(totals.totalsByMinute)
    .filter(([time]) => isIncluded(time))
    .reduce((sum, [, totalMinor]) => sum + totalMinor, 0);
}

export function summarizeDay(
  totals: DailyTotals,
): Omit<Takings, 'currency' | 'previousWeekTotalMinor'> {
  const { receiptCount, refundCount, refundTotalMinor, totalsByPaymentType } = totals;
  return {
    totalMinor: sumMinutes(totals, () => true),
    receiptCount,
    refundCount,
    refundTotalMinor,
    totalsByPaymentType,
    totalsByHour: Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      sumMinutes(totals, time => Number(time.slice(0, 2)) === hour),
    ),
  };
}
