import type { RecognizedWord } from '../../../ports/textRecognizer';
import { type DecimalMark, type Figure, isAmount, isNegative, readFigure } from '../numbers';
import { findConsistentValues, type LineFigures } from '../reconcile';
import { isName } from '../toLineItem';
import { isColumnGap, joinText, type Words } from '../../ocr/words';

/** What one row of a document without a usable header says. */
export interface ReceiptRow extends LineFigures {
  words: Words;
  name: Words;
  sku: Words;
  isCredit: boolean;
}

/** Returns the index in row of the amount that stands in the column of line totals, or -1. */
export type FindTotalIndex = (row: Words) => number;

const COUNT = /^(?:[xX*]?(\d[\d.,]*)|(\d[\d.,]*?)(?:[xX*@]|k[g9sq]|[l1I]bs?|ea|pcs?|st)@?)$/i;
const MULTIPLIER = /^(?:\d{1,3}[xX*]|[xX]\d{1,3}|[Il][xX])$/;
/** Operators, units, currency signs and tax flags that stand between the figures of a row. */
const CONNECTIVE =
  /^(?:[^\p{Letter}\d]+|[a-zà]|\d+(?:[.,]\d+)?%|\/?(?:kg|lbs?|ea|each|pcs?|stk?|at|for|qty|net|wt)\W?|(?:eur|gbp|usd|chf|rm|rs)(?:\/\w+)?)$/iu;
const CODE = /^(?:\d{5,14}[A-Z]{0,2}|(?=.*\d{3})[A-Z]{1,5}[-/]?[A-Z\d-]{3,})$/;

export function readReceiptRow(
  row: Words,
  findTotalIndex: FindTotalIndex,
  decimalMark: DecimalMark,
): ReceiptRow {
  const totalIndex = findTotalIndex(row);
  const totalWord = row[totalIndex];
  const lineTotal = totalWord && readFigure(totalWord, decimalMark);
  const before = totalWord ? row.slice(0, totalIndex) : row;
  // A few tills print the amount first.
  const words = (before.length > 0 ? before : row.slice(1)).flatMap(splitOperator);

  const factors = findFactors(words, lineTotal, decimalMark);
  const unpriced = words.filter(
    word => word !== factors?.quantityWord && word !== factors?.costWord,
  );
  const skuWord = [unpriced[0], unpriced[1], trimConnectives(unpriced).at(-1)].find(
    word => word && CODE.test(word.text),
  );
  const label = trimConnectives(unpriced.filter(word => word !== skuWord));
  const quantityWord = factors?.quantityWord ?? findQuantityWord(label);
  const name = trimConnectives(dropTrailingAmounts(label.filter(word => word !== quantityWord)));
  return {
    words: row,
    name: isName(name) ? name : [],
    sku: skuWord ? [skuWord] : [],
    quantity: quantityWord && readCount(quantityWord, decimalMark),
    unitCost: factors && readFigure(factors.costWord, decimalMark),
    lineTotal,
    isCredit:
      totalWord !== undefined && (isNegative(totalWord.text) || row[totalIndex + 1]?.text === '-'),
  };
}

/** Splits "2@1.50", "2x1.50" and "2xLatte" after the operator. */
function splitOperator(word: RecognizedWord): Words {
  const [, count, rest] =
    /^(\d[\d.,]*(?:kg|lb)?[@xX*])([£$€]?\d+[.,]\d\d(?:\/.*)?|[A-Z][A-Za-z]{2}.*)$/.exec(
      word.text,
    ) ?? [];
  return count && rest
    ? [count, rest].map(text => ({ ...word, text, readings: undefined }))
    : [word];
}

function readCount(word: RecognizedWord, decimalMark: DecimalMark): Figure | undefined {
  const text = word.text.replace(/^[Il](?=[xX]?$)/, '1');
  return COUNT.test(text)
    ? readFigure({ ...word, text: text.replace(COUNT, '$1$2') }, decimalMark)
    : undefined;
}

/** Finds a quantity and a unit cost that multiply to lineTotal, or that "@" or "x" connects. */
function findFactors(words: Words, lineTotal: Figure | undefined, decimalMark: DecimalMark) {
  const isCost = (word: RecognizedWord) =>
    isAmount(word.text) || (lineTotal && /^\W?[\d.,]+$/.test(word.text) && word === words.at(-1));
  const pairs = words
    .filter(isCost)
    .reverse()
    .flatMap(costWord =>
      words
        .filter(word => word !== costWord && readCount(word, decimalMark))
        .map(quantityWord => ({
          quantityWord,
          costWord,
          distance: words.indexOf(costWord) - words.indexOf(quantityWord),
        }))
        .sort((a, b) => Math.abs(a.distance) - Math.abs(b.distance)),
    );
  const consistentPair = pairs.find(({ quantityWord, costWord }) =>
    findConsistentValues({
      quantity: readCount(quantityWord, decimalMark),
      unitCost: readFigure(costWord, decimalMark),
      lineTotal,
    }),
  );
  const isProduct = ({ quantityWord, costWord }: (typeof pairs)[number]) =>
    /^[\d.,]+ ?\w{0,4} ?[@xX*] ?\W?\d|^[\d.,]+ .*\d ?\/\w+$/.test(
      joinText(words.slice(words.indexOf(quantityWord), words.indexOf(costWord) + 1)),
    );
  return consistentPair ?? pairs.find(isProduct);
}

/** Finds "2", "2x" or "x2" at either end of label. The size in "Eggs 12" is part of the name. */
function findQuantityWord(label: Words): RecognizedWord | undefined {
  const [first, second] = label;
  if (first && /^\d+$/.test(first.text) && /^[xX]$/.test(second?.text ?? '')) {
    return first;
  }
  const [last, previous] = [label.at(-1), label.at(-2)];
  if (last && previous && !MULTIPLIER.test(first?.text ?? '')) {
    const isInColumn =
      isColumnGap(previous, last) && (isBareCount(last) || MULTIPLIER.test(last.text));
    // A till prints a quantity as "Latte x2", and a pack size as "EGGS X6" or "Cola 24 x 330".
    const isMultiplied = /[a-z] x ?\d{1,2}$/.test(joinText(label));
    if (isInColumn || (isMultiplied && !(first && isBareCount(first)))) {
      return last;
    }
  }
  const isMeasure = /^(?:oz|ml|cl|g|kg|lb|pk|pack|in|inch)$/i.test(second?.text ?? '');
  return first && !isMeasure && (isBareCount(first) || MULTIPLIER.test(first.text))
    ? first
    : undefined;
}

function isBareCount({ text }: RecognizedWord): boolean {
  return /^(?:[1-9]\d?(?:[.,]0+)?|[Il])$/.test(text);
}

/** Drops connectives after the name, and operators and tax flags before it. */
function trimConnectives(words: Words): Words {
  const start = words.findIndex((word, index) => {
    const next = words[index + 1];
    const isFlag = /^[A-HJ-Z]$/.test(word.text) && next !== undefined && isColumnGap(word, next);
    return !isFlag && !/^(?:[^\p{Letter}\d]+|[xX])$/u.test(word.text);
  });
  const end = words.findLastIndex((word, index) => {
    const previous = words[index - 1];
    // "Milk 2 L" and "Milk 2%" end in a size.
    const isSize =
      previous &&
      !isColumnGap(previous, word) &&
      (/%$/.test(word.text) || (/^\d+$/.test(previous.text) && /^(l|g|kg|lb)$/i.test(word.text)));
    const isFlag =
      previous &&
      isColumnGap(previous, word) &&
      /^[A-Z]{2}$/.test(word.text) &&
      isName(words.slice(0, index));
    return (
      isSize || !(isFlag || CONNECTIVE.test(word.text)) || (index === 0 && /^[Il]$/.test(word.text))
    );
  });
  return start < 0 ? [] : words.slice(start, end + 1);
}

/** Drops the figures that stand in columns of their own after the name. */
function dropTrailingAmounts(words: Words): Words {
  const index = words.findIndex((word, wordIndex) => {
    const previous = words[wordIndex - 1];
    return (
      previous &&
      isColumnGap(previous, word) &&
      isAmount(word.text) &&
      !isName(words.slice(wordIndex + 1))
    );
  });
  return index < 0 ? words : words.slice(0, index);
}
