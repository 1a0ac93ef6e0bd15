import type { RecognizedWord } from '../../ports/textRecognizer';
import { findMaximum } from '../ocr/statistics';
import { isColumnGap, mergeWords, splitIntoRuns, type Words } from '../ocr/words';
import { isKnownWord } from './correctWord';
import { getLogFrequency } from './lexicon';

/** Two shorter words often spell a name by chance, as "Am" and "it" do. */
const MIN_SPLIT_LENGTH = 6;
const MIN_SPLIT_LOG_FREQUENCY = -18;

/** Handwriting is spaced unevenly: joins "a scended" and "end ." and splits "havethe". */
export function repairSpaces(row: Words): Words {
  return splitIntoRuns(row, (word, next) => !isOneWord(word, next))
    .map(mergeWords)
    .flatMap(splitRunTogetherWords);
}

function isOneWord(word: RecognizedWord, next: RecognizedWord): boolean {
  if (/^[.,:;!?]+$/.test(next.text)) {
    return true;
  }
  const text = word.text + next.text;
  const hasFragment = !isKnownWord(word.text) || !isKnownWord(next.text);
  return hasFragment && !/\d/.test(text) && isKnownWord(text) && !isColumnGap(word, next);
}

function splitRunTogetherWords(word: RecognizedWord): Words {
  const { text } = word;
  if (text.length < MIN_SPLIT_LENGTH || isKnownWord(text)) {
    return [word];
  }
  const splits = [...text].map((_, index) => [text.slice(0, index), text.slice(index)]);
  const parts = findMaximum(splits, sumLogFrequencies) ?? [];
  const isCapitalized = /^[A-Z][a-z]+$/.test(text);
  return sumLogFrequencies(parts) >= MIN_SPLIT_LOG_FREQUENCY && !isCapitalized
    ? parts.map(part => ({ ...word, text: part, readings: undefined }))
    : [word];
}

function sumLogFrequencies(parts: string[]): number {
  const getPartLogFrequency = (part: string) =>
    part.length > 1 ? (getLogFrequency(part.toLowerCase()) ?? -Infinity) : -Infinity;
  return parts.reduce((sum, part) => sum + getPartLogFrequency(part), 0);
}
