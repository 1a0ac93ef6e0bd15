import type { RecognizedWord } from '../../ports/textRecognizer';
import { alignColumns } from './alignColumns';
import { groupRows } from './groupRows';
import { levelSegments } from './levelSegments';
import type { Segment } from './segment';

/** Removes the tilt and perspective from the boxes of segments, and returns their words by row. */
export function arrangeRows(segments: Segment[]): RecognizedWord[][] {
  if (segments.length === 0) {
    return [];
  }
  const rows = groupRows(alignColumns(levelSegments(segments)));
  return rows.map(row => row.flatMap(segment => segment.words));
}
