import { getSum } from '../../ocr/statistics';
import type { LineItem } from '../lineItem';
import type { DecimalMark } from '../numbers';
import { findConsistentValues, isSameAmount, reconcileFigures } from '../reconcile';
import { findKeywordKind, getRowKind, type RowKind } from '../rowKind';
import { toLineItem } from '../toLineItem';
import { joinText, type Words } from '../../ocr/words';
import { readReceiptRow, type ReceiptRow } from './receiptRow';
import { locateTotalColumn } from './totalColumn';

/** Text of the receipt's head that can end in something like an amount, such as a time. */
const METADATA =
  /\b(tel|phone|fax|date|datum|time|table|server|cashier|guests?|receipt|invoice)\b\W*(no|\d|$)|\d[/-]\d\d?[/-]\d\d|\d:\d\d/i;
/** Keywords that no product has in its name. */
const DEDUCTION = /\b(discount|coupon|savings?|saved|gratuity|tax|vat|gst|mwst|sub ?total)\b/i;

/** Reads the rows that end in an amount, up to the first total. Needs no header. */
export function parseReceipt(pageRows: Words[], decimalMark: DecimalMark): LineItem[] {
  const findTotalIndex = locateTotalColumn(pageRows);
  const rows = pageRows.map(row => readReceiptRow(row, findTotalIndex, decimalMark));
  const items: ReceiptRow[] = [];
  const credits: number[] = [];
  for (const [index, row] of rows.entries()) {
    const amount = row.lineTotal?.values[0];
    if (amount === undefined) {
      continue;
    }
    const item = completeItem(rows, index);
    const kind = classifyRow(item);
    const sum = sumItems(items);
    const isSum = [sum, sum - getSum(credits)].some(value => isSameAmount(value, amount));
    const isRunningSum = isSum && amount > 0 && isUnlabeledSum(row, items, rows.slice(index + 1));
    if (sum > 0 && (['subtotal', 'total', 'payment'].includes(kind) || isRunningSum)) {
      break;
    }
    if (row.isCredit) {
      credits.push(amount);
    } else if (kind === 'item' && item.name.length > 0 && !METADATA.test(joinText(item.name))) {
      items.push(item);
    }
  }
  return items.map(toReceiptLine).filter(({ quantity }) => quantity > 0);
}

function sumItems(items: ReceiptRow[]): number {
  return getSum(items.map(({ lineTotal }) => lineTotal?.values[0] ?? 0));
}

function classifyRow(row: ReceiptRow): RowKind {
  const label = joinText(row.name);
  const kind = getRowKind(label);
  if (kind !== 'item') {
    // "1 Coffee Card" and "2 Tips" can be items, but "1 Delivery" is still a charge.
    return kind === 'payment' && row.quantity ? 'item' : kind;
  }
  const isQualified = DEDUCTION.test(label) || /\btotal\W*$/i.test(label);
  return (isQualified && findKeywordKind(label)) || 'item';
}

/** Decides whether row, whose amount equals the sum so far, is a total with an unknown label. */
function isUnlabeledSum(row: ReceiptRow, items: ReceiptRow[], laterRows: ReceiptRow[]): boolean {
  const amount = row.lineTotal?.values[0] ?? 0;
  const laterAmounts = laterRows.flatMap(({ lineTotal }) => lineTotal?.values[0] ?? []);
  const isPartOfLaterSum = laterAmounts.some((laterAmount, index) =>
    isSameAmount(laterAmount, 2 * amount + getSum(laterAmounts.slice(0, index))),
  );
  const isCountedItem =
    row.quantity && row.name.length > 0 && items.some(({ quantity }) => quantity);
  return !isPartOfLaterSum && !isCountedItem && (items.length > 1 || row.name.length < 2);
}

/** Adds the name, or the "2 @ 1.50", that the row at index has on a neighboring row. */
function completeItem(rows: ReceiptRow[], index: number): ReceiptRow {
  const row = rows[index] as ReceiptRow;
  const [above, below] = [rows[index - 1], rows[index + 1]].map(other =>
    other?.lineTotal ? undefined : other,
  );
  const detail = [below, above].find(
    other => other && findConsistentValues({ ...other, lineTotal: row.lineTotal }),
  );
  const item =
    detail && !row.unitCost
      ? { ...row, quantity: detail.quantity, unitCost: detail.unitCost }
      : row;
  const upperRow = above?.name.length === 0 && above === detail ? rows[index - 2] : above;
  const nameRow = upperRow ?? (row.unitCost && below);
  if (row.name.length > 0 || !nameRow || nameRow.lineTotal) {
    return item;
  }
  return {
    ...item,
    name: nameRow.name,
    sku: row.sku.length > 0 ? row.sku : nameRow.sku,
    quantity: item.quantity ?? nameRow.quantity,
  };
}

/** A receipt prints no quantity for a single unit, and often no unit cost. */
function toReceiptLine(row: ReceiptRow): LineItem {
  const quantity = row.quantity ?? { values: [1], alternativeValues: [], isCertain: true };
  const values = reconcileFigures({ ...row, quantity });
  if (values.unitCost !== undefined || values.lineTotal === undefined || values.quantity === 0) {
    return toLineItem(row.name, row.sku, values);
  }
  return toLineItem(row.name, row.sku, {
    ...values,
    unitCost: Math.round((100 * values.lineTotal) / values.quantity) / 100,
    isUnitCostCertain: row.lineTotal?.isCertain ?? false,
  });
}
