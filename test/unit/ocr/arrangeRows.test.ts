import fc from 'fast-check';
import { arrangeRows } from '../../../functions/src/ai/ocr/arrangeRows';
import type { Segment } from '../../../functions/src/ai/ocr/segment';

const ROW_COUNT = 12;
const COLUMNS = [
  { left: 0, right: 400 },
  { left: 900, right: 915 },
  { left: 1100, right: 1180 },
];
const tilt = fc.integer({ min: -12, max: 12 }).map(percent => percent / 100);

/** Returns a table whose rows slope by topSlope at its top and by bottomSlope at its bottom. */
function createTable(topSlope: number, bottomSlope: number): Segment[] {
  return Array.from({ length: ROW_COUNT }).flatMap((_, rowIndex) =>
    COLUMNS.map(({ left, right }, columnIndex) => {
      const slope = topSlope + ((bottomSlope - topSlope) * rowIndex) / ROW_COUNT;
      const top = rowIndex * 40 + (slope * (left + right)) / 2;
      const drift = -topSlope * rowIndex * 40;
      const box = { left: left + drift, right: right + drift, top, bottom: top + 26 };
      return { box, slope, words: [{ text: `${rowIndex}:${columnIndex}`, box, confidence: 1 }] };
    }),
  );
}

describe('arrangeRows', () => {
  it('keeps the cells of a row together under tilt and perspective', () => {
    const property = fc.property(tilt, tilt, (slope, perspective) => {
      const rows = arrangeRows(createTable(slope, slope + perspective / 3));
      expect(rows.map(row => row.map(({ text }) => text).join(' '))).toEqual(
        Array.from({ length: ROW_COUNT }, (_, index) => `${index}:0 ${index}:1 ${index}:2`),
      );
    });
    fc.assert(property, { seed: 6, numRuns: 15 });
  });

  it('makes a tilted column vertical', () => {
    const edges = arrangeRows(createTable(0.1, 0.1)).map(row => row[1]?.box.left ?? NaN);
    expect(Math.max(...edges) - Math.min(...edges)).toBeLessThan(5);
  });
});
