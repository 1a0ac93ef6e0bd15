import { getCenterX, getCenterY, getHeight } from './boxes';
import { moveSegment, type Segment } from './segment';
import { findMaximum, getMean, getMedian, getSum } from './statistics';

/** How far a column drifts to the right for each pixel down the page. */
interface Drift {
  /** The drift at the center of the text, caused by tilt. */
  shear: number;
  /** The additional drift at the right edge of the text, caused by perspective. */
  divergence: number;
}

const SEARCH_STEP = 0.005;
const SEARCH_STEP_COUNT = 18;
/** The width of a bin of the edge histogram, in line heights. */
const BIN_WIDTH = 0.25;

/** Moves the boxes of segments horizontally by the drift that aligns most of their edges. */
export function alignColumns(segments: Segment[]): Segment[] {
  const boxes = segments.map(({ box }) => box);
  const centerX = getMean(boxes.map(getCenterX));
  const centerY = getMean(boxes.map(getCenterY));
  const halfWidth = Math.max(...boxes.map(({ right }) => right - centerX));
  const binWidth = BIN_WIDTH * getMedian(boxes.map(getHeight));
  const correctX = (x: number, y: number, { shear, divergence }: Drift) =>
    x - (shear + (divergence * (x - centerX)) / halfWidth) * (y - centerY);

  const tiltShear = -getMedian(segments.map(({ slope }) => slope));
  const drifts = listOffsets().flatMap(offset =>
    listOffsets().map(divergence => ({ shear: tiltShear + offset, divergence })),
  );
  const drift = findMaximum(drifts, candidate => {
    const scoreEdges = (edge: 'left' | 'right') =>
      scoreAlignment(boxes.map(box => correctX(box[edge], getCenterY(box), candidate) / binWidth));
    return scoreEdges('left') + scoreEdges('right');
  }) ?? { shear: tiltShear, divergence: 0 };

  return segments.map(segment =>
    moveSegment(segment, box => ({
      ...box,
      left: correctX(box.left, getCenterY(box), drift),
      right: correctX(box.right, getCenterY(box), drift),
    })),
  );
}

/** Lists the smallest offsets first, so that they win a tie. */
function listOffsets(): number[] {
  return Array.from(
    { length: 2 * SEARCH_STEP_COUNT + 1 },
    (_, index) => (-1) ** index * Math.ceil(index / 2) * SEARCH_STEP,
  );
}

/** Returns the number of pairs of positions that are less than about one unit apart. */
function scoreAlignment(positions: number[]): number {
  const sorted = positions.toSorted((a, b) => a - b);
  let startIndex = 0;
  return getSum(
    sorted.map((position, index) => {
      while (position - (sorted[startIndex] ?? position) > 1) {
        startIndex += 1;
      }
      return index - startIndex;
    }),
  );
}
