import type { RecognizedWord } from '../../ports/textRecognizer';
import { isCertain } from '../ocr/words';

/** A number as printed. */
export interface Figure {
  /** The values that the print allows, most probable first. "1,500" is 1500 or 1.5. */
  values: number[];
  /** The values of the recognizer's less probable readings. */
  alternativeValues: number[];
  isCertain: boolean;
}

export type DecimalMark = '.' | ',';

const MAX_VALUE = 1e9;
const MIN_ALTERNATIVE_PROBABILITY = 0.005;
const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  ...{ O: '0', o: '0', D: '0', Q: '0' },
  ...{ I: '1', l: '1', i: '1', '|': '1', '!': '1' },
  ...{ S: '5', B: '8', Z: '2' },
};
/** The recognizer has no pound sign of the usual width, and reads it as one of "Ef". */
const CURRENCY_PREFIX = /^(?:[A-Z]{0,2}[£$€¥]|EUR|GBP|USD|CHF|RM|Rs\.?|Rp\.?|kr\.?|[EfRS#*@])/;
const NUMBER = /^(\d{1,3}(?:[.,' ]\d{3})+|\d*)(?:[.,](\d{1,4}))?$/;
const AMOUNT = /^[\d.,']*[.,]\d\d$/;

/** Returns the digits and separators of text, without currency, sign, tax flag or "/kg". */
function getNumeral(text: string): string {
  return text
    .replace(/^[-(]+/, '')
    .replace(CURRENCY_PREFIX, '')
    .replace(/^[-:]|\/\s*[a-z].*$/gi, '')
    .replace(/(?<=[.,]\d\d)[-)*#£$€]*[A-Za-z]{0,3}[-*.]?$|(?<=\d)(?:[.,]-|[£$€.,])$/, '')
    .replace(/[OoDQIli|!]/g, character => DIGITS_BY_LOOKALIKE[character] ?? character);
}

/** Returns true if text is a number with two decimals, such as "£1,085.00" or "6,60A". */
export function isAmount(text: string): boolean {
  return /\d.*\d/.test(text) && AMOUNT.test(getNumeral(text));
}

export function isNegative(text: string): boolean {
  return /^[£$€]?[-(].*\d|\d[-)][A-Z]?$|\dCR$/.test(text);
}

/** Returns the decimal mark that most amounts among words use. */
export function detectDecimalMark(words: RecognizedWord[]): DecimalMark {
  const marks = words
    .filter(({ text }) => isAmount(text))
    .map(({ text }) => getNumeral(text).at(-3));
  return marks.filter(mark => mark === ',').length > marks.length / 2 ? ',' : '.';
}

/** Returns the non-negative values that text can stand for, or none if it is not a number. */
export function parseNumber(text: string, decimalMark: DecimalMark): number[] {
  const numeral = getNumeral(text);
  const [, integerPart = '', fraction = ''] = NUMBER.exec(numeral) ?? [];
  if (integerPart + fraction === '') {
    return [];
  }
  const value = Number(`${integerPart.replace(/\D/g, '')}.${fraction}0`);
  const separator = /^\d{1,3}([.,])\d{3}$/.exec(numeral)?.[1];
  if (!separator) {
    return value < MAX_VALUE ? [value] : [];
  }
  if (numeral.startsWith('0')) {
    return [value / 1000];
  }
  return separator === decimalMark ? [value / 1000, value] : [value, value / 1000];
}

export function readFigure(word: RecognizedWord, decimalMark: DecimalMark): Figure | undefined {
  const values = parseNumber(word.text, decimalMark);
  const alternativeValues = (word.readings ?? [])
    .filter(({ probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY)
    .flatMap(({ text }) => parseNumber(text, decimalMark));
  // A supplier's "1.500" is as likely to be 1500 as 1.5, so only arithmetic can confirm it.
  const isAmbiguous = values.length > 1 && word.text.includes(decimalMark);
  return values.length > 0
    ? { values, alternativeValues, isCertain: isCertain([word]) && !isAmbiguous }
    : undefined;
}

/** Reads a word that must be a number because of its column, so any lookalike is a digit. */
export function readNumericCell(
  word: RecognizedWord,
  decimalMark: DecimalMark,
): Figure | undefined {
  const digits = word.text.replace(/./g, character => DIGITS_BY_LOOKALIKE[character] ?? character);
  const texts = [word.text, digits, ...(word.readings ?? []).slice(0, 5).map(({ text }) => text)];
  const text = texts.find(candidate => parseNumber(candidate, decimalMark).length > 0);
  if (text === undefined) {
    return undefined;
  }
  return readFigure(
    { ...word, text, confidence: text === word.text ? word.confidence : 0 },
    decimalMark,
  );
}

/** Formats value with two decimals, or up to four if it needs them. */
export function formatAmount(value: number): string {
  return value.toFixed(4).replace(/0{1,2}$/, '');
}
