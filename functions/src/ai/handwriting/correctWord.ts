import type { RecognizedWord } from '../../ports/textRecognizer';
import { findMaximum, getSum } from '../ocr/statistics';
import { getLogFrequency } from './lexicon';

/** How much a word's log frequency counts beside the log probability of its reading. */
const FREQUENCY_WEIGHT = 0.6;
/** Offsets the network's tendency to drop letters, and the lexicon's to prefer short words. */
const CHARACTER_BONUS = 1.8;
/** The log frequency of a name or other text that the lexicon lacks: a base and a part per letter. */
const UNKNOWN_LOG_FREQUENCY = -12;
const UNKNOWN_CHARACTER_LOG_FREQUENCY = -1.5;
const NUMBER_LOG_FREQUENCY = -8;
const NUMBER = /^[£$€]?\d[\d.,:/-]*(?:%|st|nd|rd|th|am|pm|kg|g|ml|l|x)?$/i;

export interface CorrectedWord {
  text: string;
  /** The share of text among all readings, from 0 to 1, after the lexicon has weighted them. */
  confidence: number;
}

/** Returns the reading of word that best combines the recognizer's and the lexicon's evidence. */
export function correctWord(word: RecognizedWord): CorrectedWord {
  const weights = new Map<string, number>();
  for (const { text, probability } of word.readings ?? []) {
    const candidate = isKnownWord(text) ? normalizeCase(text) : text;
    weights.set(candidate, (weights.get(candidate) ?? 0) + probability * getPriorWeight(text));
  }
  weights.delete('');
  const [text] = findMaximum(weights, ([, weight]) => weight) ?? [];
  if (text === undefined) {
    return { text: word.text, confidence: word.confidence };
  }
  const variants = [...weights].filter(([variant]) => toKey(variant) === toKey(text));
  const confidence = getSum(variants.map(([, weight]) => weight)) / getSum([...weights.values()]);
  return { text, confidence };
}

/** Returns true for a word of the lexicon, a number or punctuation. */
export function isKnownWord(text: string): boolean {
  return findLogFrequency(text) !== undefined;
}

function getPriorWeight(text: string): number {
  const { length } = toKey(text);
  const logFrequency =
    findLogFrequency(text) ?? UNKNOWN_LOG_FREQUENCY + UNKNOWN_CHARACTER_LOG_FREQUENCY * length;
  return Math.exp(FREQUENCY_WEIGHT * logFrequency + CHARACTER_BONUS * length);
}

/** Returns text in lower case, without the punctuation around it. */
function toKey(text: string): string {
  return text.replace(/^["'(]+|["').,:;!?]+$/g, '').toLowerCase();
}

function findLogFrequency(text: string): number | undefined {
  const word = toKey(text);
  if (NUMBER.test(word) || /^[-&+=*]?$/.test(word)) {
    return NUMBER_LOG_FREQUENCY;
  }
  return getLogFrequency(word) ?? getLogFrequency(word.replace(/'s$/, ''));
}

/** Handwritten "c", "o", "s" and "u" look like capitals, which gives readings such as "coUrSe". */
function normalizeCase(text: string): string {
  const rest = text.slice(1);
  const isMostlyLowerCase =
    rest.replace(/[^a-z]/g, '').length >= rest.replace(/[^A-Z]/g, '').length;
  return isMostlyLowerCase ? text.charAt(0) + rest.toLowerCase() : text.toUpperCase();
}
