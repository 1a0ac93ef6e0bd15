import { findMaximum } from '../../ocr/statistics';
import { type DecimalMark, isAmount } from '../numbers';
import { findConsistentValues, type LineFigures } from '../reconcile';
import { joinText, type Words } from '../../ocr/words';
import type { ColumnRole } from './columnRole';
import type { Heading } from './findHeaders';
import { readAmountCell, readPercentageCell, readQuantityCell } from './readCells';
import type { Cells } from './splitColumns';

/** The index of the column that holds each field, if any does. */
export type ColumnIndexes = Partial<
  Record<'name' | 'sku' | 'quantity' | 'ordered' | 'unitCost' | 'lineTotal' | 'discount', number>
>;

export function getCell(cells: Cells, index: number | undefined): Words {
  return index === undefined ? [] : (cells[index] ?? []);
}

export function readFigures(
  cells: Cells,
  columns: ColumnIndexes,
  decimalMark: DecimalMark,
): LineFigures {
  return {
    quantity: readQuantityCell(getCell(cells, columns.quantity), decimalMark),
    unitCost: readAmountCell(getCell(cells, columns.unitCost), decimalMark),
    lineTotal: readAmountCell(getCell(cells, columns.lineTotal), decimalMark),
    discountRate: readPercentageCell(getCell(cells, columns.discount)),
  };
}

/**
 * Chooses a column for each field. Where the headings leave a choice, such as "Net" and "Gross",
 * the columns for which quantity × unit cost most often equals the line total win.
 */
export function assignColumns(
  headings: Heading[],
  rows: Cells[],
  decimalMark: DecimalMark,
): ColumnIndexes {
  const listTexts = (index: number) =>
    rows.map(cells => joinText(getCell(cells, index))).filter(Boolean);
  const findColumns = (...roles: (ColumnRole | undefined)[]) =>
    roles
      .flatMap(role => headings.flatMap((heading, index) => (heading.role === role ? [index] : [])))
      .filter(index => listTexts(index).length >= rows.length / 3);
  const filterColumns = (indexes: number[], isMatch: (text: string) => boolean) =>
    indexes.filter(index => listTexts(index).filter(isMatch).length >= listTexts(index).length / 2);

  const name = findMaximum(
    findColumns('name', 'item'),
    index =>
      listTexts(index)
        .join('')
        .match(/[a-z]{3}/gi)?.length ?? 0,
  );
  const codeColumns = filterColumns(findColumns('item', 'barcode', undefined), isCode);
  const sku = [...findColumns('sku'), ...codeColumns].find(index => index !== name);
  const quantities = [
    ...filterColumns(findColumns('delivered', 'quantity', 'measure', 'ordered'), text =>
      /\d/.test(text),
    ),
    ...filterColumns(findColumns('lineTotal', undefined), text => /^\d{1,4}$/.test(text)),
  ];
  const unknownAmounts = filterColumns(findColumns(undefined), isAmount);
  const unitAmounts = filterColumns(
    findColumns('ignored').filter(index => /^unit\W*$/i.test(headings[index]?.text ?? '')),
    isAmount,
  );
  const unitCosts = [...findColumns('unitCost'), ...unitAmounts];
  const lineTotals = findColumns('lineTotal').filter(index => index !== quantities[0]);
  const byHeading: ColumnIndexes = {
    name,
    sku,
    ordered: findColumns('ordered')[0],
    quantity: quantities[0],
    unitCost: unitCosts[0],
    lineTotal: lineTotals[0],
  };

  // A supplier can charge for what was ordered, so arithmetic never overrules a delivered column.
  const isDelivered = findColumns('delivered').includes(quantities[0] ?? -1);
  const discountIndex = headings.findIndex(({ role }) => role === 'discount');
  const alternatives = (isDelivered ? quantities.slice(0, 1) : quantities).flatMap(quantity =>
    [...unitCosts, ...unknownAmounts, ...lineTotals].flatMap(unitCost =>
      [...lineTotals, ...unknownAmounts, ...unitCosts]
        .filter(lineTotal => new Set([quantity, unitCost, lineTotal]).size === 3)
        .flatMap(lineTotal =>
          [undefined, discountIndex].map(discount => ({
            ...byHeading,
            quantity,
            unitCost,
            lineTotal,
            discount,
          })),
        ),
    ),
  );
  const countConsistentRows = (columns: ColumnIndexes) =>
    rows.filter(cells => findConsistentValues(readFigures(cells, columns, decimalMark))).length;
  return findMaximum([byHeading, ...alternatives], countConsistentRows) ?? byHeading;
}

function isCode(text: string): boolean {
  return /^(?=.*\d)[A-Z\d][A-Z\d/-]{3,}$/i.test(text) && !/^\d+(x\d+)?[a-z]{1,2}$/i.test(text);
}
