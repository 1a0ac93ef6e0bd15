import type { RecognizedPage } from '../../ports/textRecognizer';

export interface Handwriting {
  /** One line for each written line. Empty for a blank page. */
  text: string;
  /** The distinct words of text that the user should compare with the photo. */
  uncertainWords: string[];
}

const MIN_CERTAIN_CONFIDENCE = 0.6;

export function readHandwriting({ rows }: RecognizedPage): Handwriting {
  const uncertainWords = rows.flat().filter(word => word.confidence < MIN_CERTAIN_CONFIDENCE);
  return {
    text: rows.map(row => row.map(word => word.text).join(' ')).join('\n'),
    uncertainWords: [...new Set(uncertainWords.map(word => word.text))],
  };
}
