import { getWidth } from '../../ocr/boxes';
import { findMaximum, getMedian } from '../../ocr/statistics';
import { getBounds, getLineHeight, getRowY, joinText, type Words } from '../../ocr/words';

/** A row of the body. A row without figures can hold a wrapped part of an item's name or SKU. */
export interface TableRow {
  words: Words;
  name: Words;
  sku: Words;
  hasFigures: boolean;
}

/** The greatest distance between two lines of one name, in line heights. */
const MAX_LINE_DISTANCE = 1.7;
/** Lines of one name are closer than this share of the distance between items. */
const MAX_TIGHT_DISTANCE_RATIO = 0.88;
/** A name wraps only when its next word would bring it near the width of the widest name. */
const MIN_WRAPPED_WIDTH_RATIO = 0.85;
const REMARK =
  /^\W*(batch|lot|bbe|best before|use by|exp|expiry|note|s\/n|serial|to follow|back ?order|out of stock)\b/i;

/**
 * Returns, for each row with figures, all rows of its item from top to bottom. The figures can be
 * level with the first, middle or last line of a name. Section titles and remarks join no item.
 */
export function attachWrappedRows<Row extends TableRow>(allRows: Row[]): Row[][] {
  const rows = allRows.filter(row => row.hasFigures || row.name.length + row.sku.length > 0);
  const distances = rows.map((row, index) => getDistance(rows[index - 1], row));
  const itemDistance = getMedian(
    distances.filter((_, index) => rows[index]?.hasFigures && rows[index - 1]?.hasFigures),
  );
  const nameWidth = Math.max(
    ...rows.filter(row => row.hasFigures).map(({ name }) => getWidth(getBounds(name))),
  );

  function isSameItem(index: number): boolean {
    const [upper, lower] = [rows[index - 1], rows[index]];
    const distance = distances[index] ?? Infinity;
    if (!upper || !lower || distance > MAX_LINE_DISTANCE * getLineHeight(lower.words)) {
      return false;
    }
    const neighborDistance = Math.min(
      ...[distances[index - 1], distances[index + 1]].map(value => value ?? Infinity),
    );
    const isTight = distance < MAX_TIGHT_DISTANCE_RATIO * (itemDistance || neighborDistance);
    const widthIfUnwrapped =
      getWidth(getBounds(upper.name)) + getWidth(getBounds(lower.name.slice(0, 1)));
    const isIndented =
      getBounds(lower.name).left - getBounds(upper.name).left > getLineHeight(lower.words) / 2;
    return (
      isTight ||
      isIndented ||
      upper.name.length === 0 ||
      lower.name.length === 0 ||
      widthIfUnwrapped > MIN_WRAPPED_WIDTH_RATIO * nameWidth
    );
  }

  const figureIndexes = rows.flatMap((row, index) => (row.hasFigures ? [index] : []));
  const boundaries = figureIndexes.map((index, position) =>
    findBoundary(rows, distances, figureIndexes[position - 1] ?? -1, index),
  );
  return figureIndexes.map((index, position) => {
    let [start, end] = [index, index + 1];
    while (
      start > (boundaries[position] ?? 0) &&
      (isSameItem(start) || rows.slice(start, end).every(({ name }) => name.length === 0))
    ) {
      start -= 1;
    }
    while (end < (boundaries[position + 1] ?? rows.length) && isSameItem(end)) {
      end += 1;
    }
    return rows.slice(start, end).filter(row => row.hasFigures || !REMARK.test(joinText(row.name)));
  });
}

/** Returns the first index that can belong to the item at lowerIndex, not the one at upperIndex. */
function findBoundary(
  rows: TableRow[],
  distances: number[],
  upperIndex: number,
  lowerIndex: number,
): number {
  const isNameless = rows[lowerIndex]?.name.length === 0;
  const candidates = Array.from(
    { length: lowerIndex - upperIndex },
    (_, offset) => lowerIndex - offset,
  );
  if (upperIndex < 0) {
    const isCloserToItem =
      (distances[lowerIndex] ?? 0) < 1.2 * getLineHeight(rows[lowerIndex]?.words ?? []);
    return isNameless || isCloserToItem ? 0 : lowerIndex;
  }
  // At equal distances a line continues the item above it, unless the lower item has no name yet.
  const preferredIndex = isNameless ? lowerIndex - 1 : lowerIndex;
  const getScore = (index: number) =>
    (distances[index] ?? 0) / (index === preferredIndex ? MAX_TIGHT_DISTANCE_RATIO : 1);
  return (
    findMaximum(
      candidates.filter(index => index <= preferredIndex),
      getScore,
    ) ?? lowerIndex
  );
}

function getDistance(upper: TableRow | undefined, lower: TableRow): number {
  const getY = ({ name, words }: TableRow) => getRowY(name.length > 0 ? name : words);
  return upper ? getY(lower) - getY(upper) : Infinity;
}
