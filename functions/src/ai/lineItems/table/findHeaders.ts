import { getHorizontalOverlap, type Span } from '../../ocr/boxes';

import {
  getBounds,
  getLineHeight,
  getRowY,
  isColumnGap,
  joinText,
  splitIntoRuns,
  type Words,
} from '../../ocr/words';
import { isAmount } from '../numbers';
import { getColumnRole, isHeadingBoundary, type ColumnRole } from './columnRole';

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
const MAX_CAPTION_ROW_DISTANCE = 6;

/** Returns every block of up to three rows that could head a table: lowest first, then tallest. */
export function findHeaders(rows: Words[]): Header[] {
  const headers = rows
    .flatMap((_, lastIndex) =>
      [0, 1, 2].map(extraRowCount => ({
        startIndex: lastIndex - extraRowCount,
        bodyIndex: lastIndex + 1,
      })),
    )
    .filter(
      ({ startIndex, bodyIndex }) =>
        startIndex >= 0 && isHeaderBlock(rows.slice(startIndex, bodyIndex)),
    )
    .map(range => ({
      ...range,
      headings: toHeadings(rows.slice(range.startIndex, range.bodyIndex)),
    }))
    .filter(({ headings }) => hasRole(headings, NAME_ROLES) && hasRole(headings, QUANTITY_ROLES))
    .reverse();
  return headers.filter(header => !headers.some(other => isCaptionOf(header, other)));
}

/** Returns true if candidate is only a title or an order summary shortly above header. */
function isCaptionOf(candidate: Header, header: Header): boolean {
  const countFields = ({ headings }: Header) =>
    countKnown(headings.filter(({ role }) => role !== 'ignored'));
  const rowDistance = header.startIndex - candidate.bodyIndex;
  return (
    rowDistance >= 0 &&
    rowDistance <= MAX_CAPTION_ROW_DISTANCE &&
    countFields(header) > countFields(candidate)
  );
}

function hasRole(headings: Heading[], roles: ColumnRole[]): boolean {
  return headings.some(({ role }) => role && roles.includes(role));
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
      !row.some(({ text }) => isAmount(text) || /^\d+$/.test(text)) &&
      headings.every(({ text }) => text.split(' ').length <= 4) &&
      countKnown(headings) >= headings.length / 2
    );
  });
}

/** Splits each row into phrases, and joins the phrases that stand above one another. */
function toHeadings(rows: Words[]): Heading[] {
  const phrases = rows.flatMap(row =>
    splitIntoRuns(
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
