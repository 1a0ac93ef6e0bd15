import type { RecognizedPage, RecognizedWord } from '../../ports/textRecognizer';
import { correctWord, isKnownWord } from './correctWord';
import { repairSpaces } from './repairSpaces';

export interface Handwriting {
  /** One line for each written line. Empty for a blank page. */
  text: string;
  /** The distinct words of text that the user should compare with the photo. */
  uncertainWords: string[];
}

const MIN_KNOWN_WORD_CONFIDENCE = 0.8;
const MIN_UNKNOWN_WORD_CONFIDENCE = 0.95;

export function readHandwriting(page: RecognizedPage): Handwriting {
  const rows = page.rows.map(row => repairSpaces(row).map(readWord));
  const uncertainWords = rows.flat().filter(word => !word.isCertain);
  return {
    text: rows.map(row => row.map(word => word.text).join(' ')).join('\n'),
    uncertainWords: [...new Set(uncertainWords.map(word => word.text))],
  };
}

function readWord(word: RecognizedWord): { text: string; isCertain: boolean } {
  const { text, confidence } = correctWord(word);
  const minConfidence = isKnownWord(text) ? MIN_KNOWN_WORD_CONFIDENCE : MIN_UNKNOWN_WORD_CONFIDENCE;
  return { text, isCertain: confidence >= minConfidence };
}
