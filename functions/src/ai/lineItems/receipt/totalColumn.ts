import type { RecognizedWord } from '../../../ports/textRecognizer';
import { getMedian } from '../../ocr/statistics';
import { getLineHeight, isColumnGap, joinText, type Words } from '../../ocr/words';
import { isAmount } from '../numbers';
import type { FindTotalIndex } from './receiptRow';

/** How far left of the column an amount can end, in line heights. */
const MAX_COLUMN_OFFSET = 3;
const WHOLE_AMOUNT = /^(?:[£$€¥]|R[sp]\.?)?\d{1,3}(?:[.,]?\d{3})*(?:[.,]-|[.,]\d)?$/;

/** Locates the column of line totals. A page without decimals must have a total row to have one. */
export function locateTotalColumn(rows: Words[]): FindTotalIndex {
  const hasDecimals = rows.filter(row => row.some(({ text }) => isAmount(text))).length >= 2;
  const hasWholeTotal = rows.some(row =>
    /total\W*(?:\w{1,3}\W+)?\d[\d.,]{2,}/i.test(joinText(row)),
  );

  function findLastAmountIndex(row: Words): number {
    if (!hasDecimals && hasWholeTotal) {
      const [last, previous] = [row.at(-1), row.at(-2)];
      return last && previous && WHOLE_AMOUNT.test(last.text) && isColumnGap(previous, last)
        ? row.length - 1
        : -1;
    }
    return row.findLastIndex(({ text }) => isAmount(text) && !text.includes('/'));
  }

  const columnRight = getMedian(
    rows.flatMap(row => row[findLastAmountIndex(row)]?.box.right ?? []),
  );
  const getOffset = (word: RecognizedWord) =>
    (columnRight - word.box.right) / getLineHeight([word]);
  return row => {
    const index = findLastAmountIndex(row);
    const [previous, word] = [row[index - 1], row[index]];
    if (!word) {
      return -1;
    }
    const isUnitCost =
      /^[@xX*]$/.test(previous?.text ?? '') &&
      /^[\d.,]+ ?\w{0,3} ?.$/.test(joinText(row.slice(0, index)));
    const isInOwnColumn =
      previous !== undefined && isColumnGap(previous, word) && index === row.length - 1;
    const isInSentence =
      index > 0 && /[a-z]{4}|[a-z]{2} .*[a-z]{3}/i.test(joinText(row.slice(index + 1)));
    return !isUnitCost && !isInSentence && (isInOwnColumn || getOffset(word) < MAX_COLUMN_OFFSET)
      ? index
      : -1;
  };
}
