import { getHorizontalOverlap, type Span } from '../../ocr/boxes';
import { findMaximum } from '../../ocr/statistics';
import { isAmount } from '../numbers';
import {
  getBounds,
  getLineHeight,
  getRowY,
  isColumnGap,
  joinText,
  splitWords,
  type Words,
} from '../words';
import { type ColumnRole, getColumnRole, isHeadingBoundary } from './columnRole';

export interface Heading extends Span {
  text: string;
  role?: ColumnRole;
}

export interface Header {
  /** From left to right. */
  headings: Heading[];
  startIndex: number;
  /** The index of the first row below the header. */
  bodyIndex: number;
}

const NAME_ROLES: ColumnRole[] = ['name', 'item'];
const QUANTITY_ROLES: ColumnRole[] = ['delivered', 'quantity', 'measure', 'ordered', 'lineTotal'];
/** The greatest distance between two rows of one header, in line heights. */
const MAX_HEADER_ROW_DISTANCE = 1.4;

/** Returns the table header with the most known headings. A header can span up to three rows. */
export function findHeader(rows: Words[]): Header | undefined {
  const headers = rows.flatMap((_, startIndex) =>
    [1, 2, 3].flatMap(rowCount => {
      const headerRows = rows.slice(startIndex, startIndex + rowCount);
      const headings = isHeaderBlock(headerRows) ? toHeadings(headerRows) : [];
      const hasRole = (roles: ColumnRole[]) =>
        headings.some(({ role }) => role && roles.includes(role));
      return hasRole(NAME_ROLES) && hasRole(QUANTITY_ROLES)
        ? [{ headings, startIndex, bodyIndex: startIndex + headerRows.length }]
        : [];
    }),
  );
  return findMaximum(
    headers,
    ({ headings, startIndex, bodyIndex }) => countKnown(headings) + (bodyIndex - startIndex) / 10,
  );
}

function countKnown(headings: Heading[]): number {
  return headings.filter(({ role }) => role).length;
}

function isHeaderBlock(rows: Words[]): boolean {
  return rows.every((row, index) => {
    const previous = rows[index - 1] ?? row;
    const headings = toHeadings([row]);
    return (
      getRowY(row) - getRowY(previous) < MAX_HEADER_ROW_DISTANCE * getLineHeight(row) &&
      !row.some(({ text }) => isAmount(text) || /^\d{2,}$/.test(text)) &&
      headings.every(({ text }) => text.split(' ').length <= 4) &&
      countKnown(headings) >= headings.length / 2
    );
  });
}

/** Splits each row into phrases, and joins the phrases that stand above one another. */
function toHeadings(rows: Words[]): Heading[] {
  const phrases = rows.flatMap(row =>
    splitWords(
      row,
      (word, next) => isColumnGap(word, next) || isHeadingBoundary(word.text, next.text),
    ),
  );
  const stacks: Words[] = [];
  for (const phrase of phrases) {
    const stack = stacks.find(
      words =>
        getRowY(phrase) - getRowY(words) > getLineHeight(phrase) / 2 &&
        getHorizontalOverlap(getBounds(words), getBounds(phrase)) > 0,
    );
    if (stack) {
      stack.push(...phrase);
    } else {
      stacks.push([...phrase]);
    }
  }
  return stacks
    .map(words => ({
      ...getBounds(words),
      text: joinText(words),
      role: getColumnRole(joinText(words)),
    }))
    .sort((a, b) => a.left - b.left);
}
