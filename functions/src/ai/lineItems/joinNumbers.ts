import type { RecognizedWord } from '../../ports/textRecognizer';
import { getWidth } from '../ocr/boxes';
import { isColumnGap, mergeWords, splitIntoRuns, type Words } from '../ocr/words';
import { isAmount } from './numbers';

/** A name that runs into its amount, with or without a dot leader or a currency sign. */
const NAME_AND_AMOUNT = /^(.*[A-Za-z]{3}[.:]*|.*\.{2})([£$€]?\d+[.,]\d\d)$/;

const MIN_AMOUNT_PROBABILITY = 0.1;

/** Makes each number of row one word: joins "12." and "50", and splits "Coffee...2.40". */
export function joinNumbers(row: Words): Words {
  return splitIntoRuns(row, (word, next) => !isSplitNumber(word, next))
    .map(mergeWords)
    .flatMap(splitAmount)
    .map(preferAmountReading);
}

/** Replaces a misread amount, such as "4:50" or "4.5C", with a likely reading that is an amount. */
function preferAmountReading(word: RecognizedWord): RecognizedWord {
  const reading = word.readings?.find(
    ({ text, probability }) => probability >= MIN_AMOUNT_PROBABILITY && isAmount(text),
  );
  const isNumber = /^[\d.,]+$/.test(word.text) && !/^\d{3,}$/.test(word.text);
  return reading && !isNumber && !isAmount(word.text)
    ? { ...word, text: reading.text, confidence: reading.probability }
    : word;
}

function isSplitNumber(word: RecognizedWord, next: RecognizedWord): boolean {
  const text = `${word.text} ${next.text}`;
  const isSplit =
    /^\S{0,2}\d*[.,]?\d+(?:[.,] | [.,])\d{2,3}\D{0,2}$|^-?[£$€]? \S?\d+[.,]\d\d$/.test(text);
  return isSplit && !isColumnGap(word, next);
}

function splitAmount(word: RecognizedWord): Words {
  const [, name, amount] = NAME_AND_AMOUNT.exec(word.text) ?? [];
  if (!name || !amount || /^(EUR|GBP|USD|CHF)$/.test(name)) {
    return [word];
  }
  const { box, confidence } = word;
  const boundary = box.left + (getWidth(box) * name.length) / word.text.length;
  return [
    { text: name, confidence, box: { ...box, right: boundary } },
    { text: amount, confidence, box: { ...box, left: boundary } },
  ];
}
