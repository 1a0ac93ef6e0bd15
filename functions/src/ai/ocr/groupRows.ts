import { getCenterY, getHorizontalOverlap } from './boxes';
import type { Segment } from './segment';
import { getMean } from './statistics';
import { getLineHeight, getRowY } from './words';

/** The greatest vertical offset between two segments of a row, in line heights. */
const MAX_ROW_OFFSET = 0.55;
/** Segments that share more width than this, in line heights, lie in different rows. */
const MAX_HORIZONTAL_OVERLAP = 0.8;

/** Returns rows from top to bottom, each from left to right. The closest pairs join first. */
export function groupRows(segments: Segment[]): Segment[][] {
  const pairs = segments
    .flatMap((a, index) => segments.slice(index + 1).map(b => ({ a, b, offset: getOffset(a, b) })))
    .filter(({ offset }) => offset < MAX_ROW_OFFSET)
    .sort((first, second) => first.offset - second.offset);
  const rowsBySegment = new Map(segments.map(segment => [segment, [segment]]));
  for (const { a, b } of pairs) {
    const rowA = rowsBySegment.get(a) ?? [];
    const rowB = rowsBySegment.get(b) ?? [];
    if (rowA !== rowB && canJoin(rowA, rowB)) {
      const row = [...rowA, ...rowB];
      row.forEach(segment => rowsBySegment.set(segment, row));
    }
  }
  return [...new Set(rowsBySegment.values())]
    .map(row => row.toSorted((a, b) => a.box.left - b.box.left))
    .sort((a, b) => getRowY(a) - getRowY(b));
}

function getOffset(a: Segment, b: Segment): number {
  return Math.abs(getCenterY(a.box) - getCenterY(b.box)) / getLineHeight([a, b]);
}

function canJoin(rowA: Segment[], rowB: Segment[]): boolean {
  const isStacked = (a: Segment, b: Segment) =>
    getHorizontalOverlap(a.box, b.box) > MAX_HORIZONTAL_OVERLAP * getLineHeight([a, b]) &&
    getOffset(a, b) > MAX_ROW_OFFSET / 2;
  return (
    getMean(rowA.flatMap(a => rowB.map(b => getOffset(a, b)))) < MAX_ROW_OFFSET &&
    !rowA.some(a => rowB.some(b => isStacked(a, b)))
  );
}
