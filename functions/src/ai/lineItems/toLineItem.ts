import { isCertain, joinText, type Words } from '../ocr/words';
import type { LineItem, LineItemField } from './lineItem';
import { formatAmount } from './numbers';
import type { ReconciledValues } from './reconcile';

/** Returns true if words contain enough letters to name a product. */
export function isName(words: Words): boolean {
  return /\p{Letter}.*\p{Letter}/u.test(joinText(words));
}

export function toLineItem(nameWords: Words, skuWords: Words, values: ReconciledValues): LineItem {
  const { quantity, unitCost, lineTotal } = values;
  const sku = skuWords
    .map(({ text }) => text)
    .join('')
    .replace(/^\W+|\W+$/g, '');
  const certainties: [LineItemField, boolean][] = [
    ['name', isCertain(nameWords)],
    ['sku', sku === '' || isCertain(skuWords)],
    ['quantity', values.isQuantityCertain],
    ['unitCost', values.isUnitCostCertain],
  ];
  return {
    name: cleanName(joinText(nameWords)),
    ...(sku !== '' && { sku }),
    quantity,
    ...(unitCost !== undefined && { unitCost: formatAmount(unitCost) }),
    ...(lineTotal !== undefined && { lineTotal: formatAmount(lineTotal) }),
    uncertainFields: certainties.filter(([, certain]) => !certain).map(([field]) => field),
  };
}

/** Trims leaders and bullets, and repairs lookalikes such as "33OML", "T0AST" and "Mi1k". */
export function cleanName(text: string): string {
  return text
    .replace(/^[^\p{Letter}\d(#]+|[\s.,:*_@£$€|-]+$/gu, '')
    .replace(/(?<=\b\d+)O+(?=\d|(?:ml|cl|mm|cm|kg|g|l|m)?\b)/gi, letters =>
      '0'.repeat(letters.length),
    )
    .replace(/(?<=\b[A-Z]+)0(?=[A-Z]{2,}\b)|(?<=\b[A-Z]{2,})0(?=[A-Z]\b)/g, 'O')
    .replace(/(?<=\b[A-Za-z]*[a-z])1(?=[a-wyz]+\b)/g, 'l')
    .replace(/\b[lI](?=\d*(?:kg|ml|ltr|lb|L)\b)/g, '1');
}
