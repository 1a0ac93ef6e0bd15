import { getSum } from '../ocr/statistics';
import type { LineItem } from './lineItem';
import { type DecimalMark, isAmount, parseNumber } from './numbers';
import { isSameAmount } from './reconcile';
import { getRowKind } from './rowKind';
import { joinText, type Words } from '../ocr/words';

export function sumLines(lines: LineItem[]): number {
  return getSum(
    lines.map(line => Number(line.lineTotal ?? line.quantity * Number(line.unitCost ?? 0))),
  );
}

/** Returns the printed sum of lines. A total that follows tax or carriage is not that sum. */
export function findTotal(
  rows: Words[],
  lines: LineItem[],
  decimalMark: DecimalMark,
): number | undefined {
  const summaryRows = rows.flatMap(row => {
    const kind = getRowKind(joinText(row));
    const [amount] = parseNumber(
      row.findLast(({ text }) => isAmount(text))?.text ?? '',
      decimalMark,
    );
    return kind === 'item' || kind === 'payment' || !amount ? [] : [{ kind, amount }];
  });
  const sums = summaryRows.filter(({ kind }) => kind !== 'adjustment');
  const total =
    sums.find(({ amount }) => isSameAmount(amount, sumLines(lines))) ??
    sums.find(row => row.kind === 'subtotal' || row === summaryRows[0]);
  return total?.amount;
}
