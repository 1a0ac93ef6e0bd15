import { joinText, mergeWords, splitIntoRuns, type Words } from '../../ocr/words';
import { isAmount, readNumericCell, type DecimalMark, type Figure } from '../numbers';

/** A dash or a word that a supplier prints in place of a zero quantity. */
const NONE_DELIVERED = /^(-+|nil|none|n\/a|o\/s|oos|out of stock|to follow|b\/o)$/i;
/** A dash can also be a misread "1", which the line total then shows. */
const ZERO: Figure = { values: [0], alternativeValues: [1], isCertain: false };
/** The number in "12", "x12", "12x", "2.5kg" or "3cs". */
const COUNT = /^[xX]?(\d[\d.,]*)(?:[a-zA-Z]{1,7}\.?)?$/;
/** A space groups thousands in "1 250,00". */
const GROUPED_NUMBER = /^\D?\d{1,3} \d{3}(?:[.,]\d+)?$/;

export function readQuantityCell(cell: Words, decimalMark: DecimalMark): Figure | undefined {
  const words = joinThousands(cell);
  if (NONE_DELIVERED.test(joinText(cell)) && words.every(({ confidence }) => confidence > 0.6)) {
    return ZERO;
  }
  const word =
    words.find(({ text }) => COUNT.test(text)) ??
    words.find(({ text }) => text.length <= 2 || /\d/.test(text));
  if (!word) {
    return undefined;
  }
  const text = /^\d+[Oo]+$/.test(word.text) ? word.text : word.text.replace(COUNT, '$1');
  return readNumericCell({ ...word, text }, decimalMark);
}

export function readAmountCell(cell: Words, decimalMark: DecimalMark): Figure | undefined {
  const words = joinThousands(cell);
  const word =
    words.findLast(({ text }) => isAmount(text)) ?? words.find(({ text }) => /\d/.test(text));
  const figure = word && readNumericCell(word, decimalMark);
  if (!figure || /[.,]/.test(word.text)) {
    return figure;
  }
  // A faint decimal mark is easily missed.
  return {
    ...figure,
    alternativeValues: [...figure.alternativeValues, ...figure.values.map(value => value / 100)],
  };
}

/** Returns the share from 0 to 1 that a cell such as "10%" or "12.5" stands for. */
export function readPercentageCell(cell: Words): number | undefined {
  const percentage = parseFloat(joinText(cell).replace(',', '.'));
  return percentage > 0 && percentage < 100 ? percentage / 100 : undefined;
}

function joinThousands(cell: Words): Words {
  return splitIntoRuns(cell, (word, next) => !GROUPED_NUMBER.test(joinText([word, next]))).map(
    mergeWords,
  );
}
