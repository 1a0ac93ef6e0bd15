import type { RecognizedPage } from '../../ports/textRecognizer';
import { getWidth } from '../ocr/boxes';
import { findMaximum, getSum } from '../ocr/statistics';
import { getBounds, getLineHeight, type Words } from '../ocr/words';
import { findSupplierName } from './findSupplierName';
import { findTotal, sumLines } from './findTotal';
import { joinNumbers } from './joinNumbers';
import type { LineItem, ParsedDocument } from './lineItem';
import { type DecimalMark, detectDecimalMark, formatAmount } from './numbers';
import { parseQuantityList } from './receipt/parseQuantityList';
import { parseReceipt } from './receipt/parseReceipt';
import { isSameAmount } from './reconcile';
import { findHeaders } from './table/findHeaders';
import { parseTable } from './table/parseTable';

/** The widest text of a till roll, in line heights. */
const MAX_TILL_ROLL_WIDTH = 24;

/** Reads the items of a delivery note, invoice or shop receipt. Other text gives no lines. */
export function parseLineItems(page: RecognizedPage): ParsedDocument {
  const rows = page.rows.filter(row => row.length > 0).map(joinNumbers);
  const decimalMark = detectDecimalMark(rows.flat());
  const table = findTable(rows, decimalMark);
  const bodyRows = rows.slice(table?.header.bodyIndex);
  const lines = selectLines(table?.lines ?? [], bodyRows, decimalMark);
  if (lines.length === 0) {
    return { lines };
  }
  const supplierName = findSupplierName(rows.slice(0, table?.header.startIndex));
  const total = findTotal(bodyRows, lines, decimalMark);
  return {
    lines,
    ...(supplierName !== undefined && { supplierName }),
    ...(total !== undefined && { total: formatAmount(total) }),
  };
}

/** Tries each possible header, since a title or an order summary can look like one. */
function findTable(rows: Words[], decimalMark: DecimalMark) {
  const tables = findHeaders(rows)
    .map(header => ({ header, lines: parseTable(rows, header, decimalMark) }))
    .filter(({ lines }) => lines.length > 0);
  return findMaximum(tables, ({ lines }) => getSum(lines.map(countReadFields)));
}

function countReadFields({ name, sku, unitCost, lineTotal, uncertainFields }: LineItem): number {
  return [name, sku, unitCost, lineTotal, !uncertainFields.includes('quantity')].filter(Boolean)
    .length;
}

/** Prefers tableLines, unless the rows ignore the header's columns, as a till's rows often do. */
function selectLines(tableLines: LineItem[], rows: Words[], decimalMark: DecimalMark): LineItem[] {
  const receiptLines = parseReceipt(rows, decimalMark);
  if (tableLines.length === 0) {
    return receiptLines.length > 0 ? receiptLines : parseQuantityList(rows, decimalMark);
  }
  const words = rows.flat();
  if (getWidth(getBounds(words)) > MAX_TILL_ROLL_WIDTH * getLineHeight(words)) {
    return tableLines;
  }
  const total = findTotal(rows, receiptLines, decimalMark) ?? NaN;
  const isComplete =
    isSameAmount(sumLines(receiptLines), total) && receiptLines.length >= tableLines.length;
  return isComplete || receiptLines.length > 1.5 * tableLines.length ? receiptLines : tableLines;
}
