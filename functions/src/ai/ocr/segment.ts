import type { Box, RecognizedWord } from '../../ports/textRecognizer';

/** The words of one text region, from left to right. */
export interface Segment {
  words: RecognizedWord[];
  box: Box;
  /** The vertical change for each pixel to the right. */
  slope: number;
}

/** Returns segment with moveBox applied to its own box and to that of each word. */
export function moveSegment(segment: Segment, moveBox: (box: Box) => Box): Segment {
  return {
    ...segment,
    box: moveBox(segment.box),
    words: segment.words.map(word => ({ ...word, box: moveBox(word.box) })),
  };
}
