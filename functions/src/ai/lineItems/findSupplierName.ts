import { findMaximum } from '../ocr/statistics';
import { getLineHeight, joinText, splitIntoRuns, type Words } from '../ocr/words';
import { isAmount } from './numbers';
import { cleanName } from './toLineItem';

const MAX_ROW_COUNT = 5;
/** How much larger than the row above it a row must be to win. */
const SIZE_RATIO_PER_ROW = 1.15;
const DOCUMENT_TITLE =
  /\b(?:(?:tax|sales|vat) )?(?:invoice|receipt)\b.*|\b(?:delivery|d[ei]spatch|advice|packing|goods received) ?(?:note|slip|list|docket)\b.*|\bwelcome(?: to)?\b|\b(?:lieferschein|rechnung|factur[ae]).*/gi;
const OTHER_TEXT =
  /^(?:\d+ |(?:deliver|ship|bill|sold) to|thank|tel\b|date|no\b|order|account|customer|page|store\W*\d|www)|\d{4}|@/i;
/** A wider gap, in line heights, separates the name from the text beside it. */
const MAX_SPACE_WIDTH = 2;

/** Returns the most prominent text among the first rows that is no title, address or number. */
export function findSupplierName(rows: Words[]): string | undefined {
  const firstAmountIndex = rows.findIndex(row => row.some(({ text }) => isAmount(text)));
  const headRows = rows
    .slice(0, firstAmountIndex < 0 ? rows.length : firstAmountIndex)
    .slice(0, MAX_ROW_COUNT);
  const candidates = headRows
    .flatMap((row, rowIndex) =>
      splitIntoRuns(
        row,
        (word, next) => next.box.left - word.box.right > MAX_SPACE_WIDTH * getLineHeight([word]),
      ).map(words => ({
        name: cleanName(joinText(words).replace(DOCUMENT_TITLE, '')),
        prominence: getLineHeight(words) / SIZE_RATIO_PER_ROW ** rowIndex,
      })),
    )
    .filter(({ name }) => /\p{Letter}{3}/u.test(name) && !OTHER_TEXT.test(name));
  return findMaximum(candidates, ({ prominence }) => prominence)?.name;
}
