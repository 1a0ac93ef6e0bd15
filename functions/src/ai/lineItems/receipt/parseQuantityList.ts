import { findMaximum } from '../../ocr/statistics';
import type { LineItem } from '../lineItem';
import type { DecimalMark } from '../numbers';
import { reconcileFigures } from '../reconcile';
import { getRowKind } from '../rowKind';
import { toLineItem } from '../toLineItem';
import { joinText, type Words } from '../../ocr/words';
import { readReceiptRow, type ReceiptRow } from './receiptRow';

const MIN_LINE_COUNT = 2;
const ADDRESS = /\b(road|rd|street|lane|avenue|ave|drive|way|estate|tel|phone|date|page)\b/i;

/** Reads the longest run of rows such as "12 x Whole milk", for a note without header or prices. */
export function parseQuantityList(pageRows: Words[], decimalMark: DecimalMark): LineItem[] {
  const runs: ReceiptRow[][] = [[]];
  let skippedRowCount = 0;
  for (const row of pageRows.map(words => readReceiptRow(words, () => -1, decimalMark))) {
    const label = joinText(row.name);
    const isItem =
      row.quantity && label !== '' && !ADDRESS.test(label) && getRowKind(label) === 'item';
    skippedRowCount = isItem ? 0 : skippedRowCount + 1;
    if (isItem) {
      runs.at(-1)?.push(row);
    } else if (skippedRowCount > 1) {
      runs.push([]);
    }
  }
  const rows = findMaximum(runs, run => run.length) ?? [];
  const lines = rows.map(row => toLineItem(row.name, row.sku, reconcileFigures(row)));
  return lines.length < MIN_LINE_COUNT ? [] : lines.filter(({ quantity }) => quantity > 0);
}
