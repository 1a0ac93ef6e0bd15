import { normalizeText } from './normalizeText';
import { compilePhrases, joinAlternatives } from './patterns';

export interface Sentence {
  /** Normalized text. */
  text: string;
  isQuestion: boolean;
}

const QUESTION_START = joinAlternatives(`what, when, where, which, who, how,
  (?:do|does|can|could|will|would|are|is) (?!not\\b)\\w+`);
const QUESTION = compilePhrases([`^(?:(?:and|also|so|but|hi|hello|hey) )*${QUESTION_START}`]);
const SENTENCE_BOUNDARY = new RegExp(
  `(?<=[.!?])\\s+|\\n|(?<=\\?)(?=\\w)|\\s(?:and|also)\\s(?=${QUESTION_START}\\b)`,
  'i',
);

/** Splits text at sentence ends, and at an "and" or "also" that starts another question. */
export function splitSentences(text: string): Sentence[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .map(part => {
      const normalized = normalizeText(part);
      return {
        text: normalized,
        isQuestion:
          part.includes('?') ||
          part.split(',').some(clause => QUESTION.test(normalizeText(clause))),
      };
    })
    .filter(sentence => sentence.text !== '');
}
