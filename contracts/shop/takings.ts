import { getBusinessPath } from '../paths';

export const PAYMENT_TYPES = ['card', 'cash', 'other'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export interface ReceiptLine {
  name: string;
  quantityMilli: number;
  /** The price of the whole line. Negative for a refund or a discount. */
  priceMinor: number;
}

export interface Receipt<Time = number> {
  id: string;
  number: string;
  /** Negative for a refund. */
  totalMinor: number;
  currency: string;
  paymentType: PaymentType;
  createdAt: Time;
  /** The business day of `createdAt`, YYYY-MM-DD. */
  date: string;
  lines: ReceiptLine[];
}

/** One business day. Every total is net of refunds. */
export interface Takings {
  currency: string;
  totalMinor: number;
  receiptCount: number;
  refundCount: number;
  /** Zero or negative. */
  refundTotalMinor: number;
  totalsByPaymentType: Record<PaymentType, number>;
  /** 24 totals, indexed by wall-clock hour. */
  totalsByHour: number[];
  /** The same weekday a week earlier: up to the current minute for today, otherwise in full. */
  previousWeekTotalMinor: number;
}

export function getReceiptsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/receipts`;
}

export function getDailyTotalsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/dailyTotals`;
}
