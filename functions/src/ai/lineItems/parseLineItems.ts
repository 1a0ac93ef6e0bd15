import type { RecognizedPage } from '../../ports/textRecognizer';
import { findSupplierName } from './findSupplierName';
import { findTotal, sumLines } from './findTotal';
import { joinNumbers } from './joinNumbers';
import type { LineItem, ParsedDocument } from './lineItem';
import { type DecimalMark, detectDecimalMark, formatAmount } from './numbers';
import { parseQuantityList } from './receipt/parseQuantityList';
import { parseReceipt } from './receipt/parseReceipt';
import { isSameAmount } from './reconcile';
import { findHeader } from './table/findHeader';
import { parseTable } from './table/parseTable';
import type { Words } from './words';

/** Reads the items of a delivery note, invoice or shop receipt. Other text gives no lines. */
export function parseLineItems(page: RecognizedPage): ParsedDocument {
  const rows = page.rows.filter(row => row.length > 0).map(joinNumbers);
  const decimalMark = detectDecimalMark(rows.flat());
  const header = findHeader(rows);
  const bodyRows = rows.slice(header?.bodyIndex);
  const tableLines = header ? parseTable(rows, header, decimalMark) : [];
  const pricedLines = selectLines(
    tableLines,
    parseReceipt(bodyRows, decimalMark),
    bodyRows,
    decimalMark,
  );
  const lines = pricedLines.length > 0 ? pricedLines : parseQuantityList(bodyRows, decimalMark);
  if (lines.length === 0) {
    return { lines };
  }
  const supplierName = findSupplierName(rows.slice(0, header?.startIndex));
  const total = findTotal(bodyRows, lines, decimalMark);
  return {
    lines,
    ...(supplierName !== undefined && { supplierName }),
    ...(total !== undefined && { total: formatAmount(total) }),
  };
}

/** Prefers tableLines, unless the rows ignore the header's columns, as a till's rows often do. */
function selectLines(
  tableLines: LineItem[],
  receiptLines: LineItem[],
  rows: Words[],
  decimalMark: DecimalMark,
): LineItem[] {
  const matchesTotal = (lines: LineItem[]) =>
    isSameAmount(sumLines(lines), findTotal(rows, lines, decimalMark) ?? NaN);
  if (matchesTotal(tableLines)) {
    return tableLines;
  }
  const isReceipt = matchesTotal(receiptLines) || tableLines.length <= receiptLines.length / 2;
  return isReceipt ? receiptLines : tableLines;
}
