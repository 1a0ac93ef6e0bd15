import { getCenterX, type Span } from '../../ocr/boxes';
import { findMaximum } from '../../ocr/statistics';
import { getLineHeight, type Words } from '../../ocr/words';
import type { Heading } from './findHeaders';

/** One row of the body: the words under each heading, in the order of the headings. */
export type Cells = Words[];

/** An interval that a word crosses must be this many times wider than a free one to win. */
const CROSSING_PENALTY = 12;

/** Splits each row at the gutters that itemRows leave between the headings. */
export function splitColumns(rows: Words[], headings: Heading[], itemRows: Words[]): Cells[] {
  const spans = [...headings, ...itemRows.flat().map(({ box }) => box)];
  const gutters = headings.flatMap((heading, index) => {
    const next = headings[index + 1];
    return next ? [findGutter(spans, getCenterX(heading), getCenterX(next))] : [];
  });
  return rows.map(row => {
    const cells: Cells = headings.map(() => []);
    for (const word of dropRowNumber(row, headings[0])) {
      cells[gutters.filter(gutter => gutter < getCenterX(word.box)).length]?.push(word);
    }
    return cells;
  });
}

/** Returns the middle of the widest interval between start and end that the fewest spans cross. */
function findGutter(spans: Span[], start: number, end: number): number {
  const innerEdges = spans
    .flatMap(({ left, right }) => [left, right])
    .filter(x => x > start && x < end);
  const edges = [start, ...innerEdges.sort((a, b) => a - b), end];
  const intervals = edges.slice(1).map((right, index) => ({ left: edges[index] ?? start, right }));
  const gutter = findMaximum(intervals, interval => {
    const x = getCenterX(interval);
    const crossingCount = spans.filter(({ left, right }) => left < x && x < right).length;
    return (interval.right - interval.left) / CROSSING_PENALTY ** crossingCount;
  });
  return getCenterX(gutter ?? { left: start, right: end });
}

/** Drops a row number or tick box that stands left of the first heading, under none of its own. */
function dropRowNumber(row: Words, firstHeading: Heading | undefined): Words {
  const [word, next] = row;
  const isRowNumber =
    word &&
    next &&
    firstHeading &&
    /^(\d{1,3}[.)]?|\D)$/.test(word.text) &&
    word.box.right < firstHeading.left &&
    Math.abs(next.box.left - firstHeading.left) < getLineHeight(row) / 2;
  return isRowNumber ? row.slice(1) : row;
}
