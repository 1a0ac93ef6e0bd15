import { createMoneyFormatter, getCurrencyDecimals } from '../../../../../contracts/money';
import type { PaymentType } from '../../../../../contracts/shop/takings';
import { sumLines } from '../../../../seed/data/menu';
import { callPlatform, type RouteInput } from '../../../client';

export interface Till {
  businessId: string;
  tillId: string;
  tillName: string;
  currency: string;
  locale: string;
  nextReceiptNumber: number;
}

type ReceiptLines = RouteInput<'receipts.create'>['receipts'][number]['lines'];

export function getMinorUnitsPerMajor({ currency }: Till): number {
  return 10 ** getCurrencyDecimals(currency);
}

export function formatAmount({ currency, locale }: Till, amountMinor: number): string {
  return createMoneyFormatter(locale, currency)(amountMinor);
}

export function sendReceipt(
  till: Till,
  receiptId: string,
  paymentType: PaymentType,
  lines: ReceiptLines,
) {
  const receipt = {
    receiptId,
    number: String(till.nextReceiptNumber),
    totalMinor: sumLines(lines),
    currency: till.currency,
    paymentType,
    createdAt: new Date().toISOString(),
    lines,
  };
  return callPlatform('receipts.create', till.businessId, { receipts: [receipt] });
}
