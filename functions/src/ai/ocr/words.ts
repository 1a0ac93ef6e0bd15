import type { Box, RecognizedWord } from '../../ports/textRecognizer';
import { getCenterY, getHeight } from './boxes';
import { getMean, getSum } from './statistics';

/** Words from left to right: a row of the page, or a part of one. */
export type Words = RecognizedWord[];

/** A wider gap, in line heights, is more than a space in any font. */
const MAX_SPACE_WIDTH = 0.8;
const MIN_CERTAIN_CONFIDENCE = 0.75;

export function joinText(words: Words): string {
  return words.map(({ text }) => text).join(' ');
}

/** Returns the lower-case runs of letters in text, without accents, separated by spaces. */
export function toLetters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/(?<=[a-z])0(?!\d)|(?<!\d)0(?=[a-z]{2})/g, 'o')
    .replace(/(?<=[a-z]{3})1(?!\d)/g, 'l')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function getBounds(words: Words): Box {
  return {
    left: Math.min(...words.map(({ box }) => box.left)),
    top: Math.min(...words.map(({ box }) => box.top)),
    right: Math.max(...words.map(({ box }) => box.right)),
    bottom: Math.max(...words.map(({ box }) => box.bottom)),
  };
}

export function getRowY(row: { box: Box }[]): number {
  return getMean(row.map(({ box }) => getCenterY(box)));
}

export function getLineHeight(row: { box: Box }[]): number {
  return getMean(row.map(({ box }) => getHeight(box)));
}

/** Returns true if more than a space separates word from the next one. */
export function isColumnGap(word: RecognizedWord, next: RecognizedWord): boolean {
  return next.box.left - word.box.right > MAX_SPACE_WIDTH * getLineHeight([word, next]);
}

/** Splits words into runs, ending a run wherever isBoundary is true of it and the next word. */
export function splitIntoRuns(
  words: Words,
  isBoundary: (word: RecognizedWord, next: RecognizedWord) => boolean = isColumnGap,
): Words[] {
  const runs: Words[] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous || isBoundary(previous, word)) {
      runs.push([]);
    }
    runs.at(-1)?.push(word);
  });
  return runs;
}

export function isCertain(words: Words): boolean {
  return words.every(({ confidence }) => confidence >= MIN_CERTAIN_CONFIDENCE);
}

/** Returns the number of characters in words, each weighted by the confidence of its word. */
export function getLegibility(words: { text: string; confidence: number }[]): number {
  return getSum(words.map(({ text, confidence }) => text.length * confidence));
}

/** Returns one word that spans words, with their texts concatenated. */
export function mergeWords(words: Words): RecognizedWord {
  return {
    text: words.map(({ text }) => text).join(''),
    box: getBounds(words),
    confidence: Math.min(...words.map(({ confidence }) => confidence)),
    readings: words.length === 1 ? words[0]?.readings : undefined,
  };
}
