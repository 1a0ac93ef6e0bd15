import { getLineHeight, getRowY, joinText, splitIntoRuns, type Words } from '../../ocr/words';
import type { LineItem } from '../lineItem';
import { isNegative, type DecimalMark } from '../numbers';
import { findConsistentValues, reconcileFigures, type LineFigures } from '../reconcile';
import { getRowKind } from '../rowKind';
import { isName, toLineItem } from '../toLineItem';
import { assignColumns, getCell, readFigures, type ColumnIndexes } from './assignColumns';
import { attachWrappedRows, type TableRow } from './attachWrappedRows';
import type { Header } from './findHeaders';
import { readQuantityCell } from './readCells';
import { repairSkus } from './repairSkus';
import { splitColumns, type Cells } from './splitColumns';

interface BodyRow extends TableRow {
  figures: LineFigures;
  isCredit: boolean;
}

/** A greater distance between two rows, in line heights, ends the table. */
const MAX_ROW_DISTANCE = 5;
const SKU_LABEL = /^\(?(?:sku[:#]?|(?:code|ref)[:#])$/i;
const FOOTER =
  /^(received (by|in)|signed|signature|print name|checked by|driver|thank you|page \d|terms|payment|bank|please|registered)\b/i;
/** A longer run of words is a sentence, such as the terms of sale, if it also ends in a point. */
const MAX_PHRASE_WORD_COUNT = 7;

/** Reads the rows below header. Returns no lines if no column holds names or none quantities. */
export function parseTable(
  pageRows: Words[],
  header: Header,
  decimalMark: DecimalMark,
): LineItem[] {
  const rows = pageRows.slice(header.bodyIndex);
  const endIndex = findEndIndex(rows);
  const isFigureRow = (row: Words, index: number) =>
    index < endIndex &&
    row.length > 1 &&
    /\d/.test(joinText(row)) &&
    getRowKind(joinText(row)) === 'item';
  const cellRows = splitColumns(
    rows,
    header.headings,
    rows.slice(0, endIndex).filter(row => getRowKind(joinText(row)) === 'item'),
  );
  const figureCellRows = cellRows.filter(
    (cells, index) =>
      isFigureRow(cells.flat(), index) && cells.filter(cell => cell.length > 0).length > 1,
  );
  const columns = assignColumns(header.headings, figureCellRows, decimalMark);
  if (columns.name === undefined || columns.quantity === undefined) {
    return [];
  }
  const bodyRows = cellRows
    .map(cells => toBodyRow(cells, columns, decimalMark))
    .filter((row, index) => index < endIndex || isCertainItem(row));
  return repairSkus(attachWrappedRows(bodyRows).flatMap(toLineItems));
}

/** Returns the index of the first row that follows the items. */
function findEndIndex(rows: Words[]): number {
  const index = rows.findIndex((row, rowIndex) => {
    const distance = getRowY(row) - getRowY(rows[rowIndex - 1] ?? row);
    const isSum = ['subtotal', 'total'].includes(getRowKind(joinText(row)));
    return (
      (rowIndex > 0 && isSum) || isFooter(row) || distance > MAX_ROW_DISTANCE * getLineHeight(row)
    );
  });
  return index < 0 ? rows.length : index;
}

function isFooter(row: Words): boolean {
  const text = joinText(row);
  return (
    FOOTER.test(text) ||
    (row.length > MAX_PHRASE_WORD_COUNT && /[a-z]\.$/.test(text) && splitIntoRuns(row).length === 1)
  );
}

function toBodyRow(cells: Cells, columns: ColumnIndexes, decimalMark: DecimalMark): BodyRow {
  const figures = readFigures(cells, columns, decimalMark);
  const ordered = readQuantityCell(getCell(cells, columns.ordered), decimalMark);
  const quantity = figures.quantity ?? (ordered && { ...ordered, isCertain: false });
  const [name, sku] = [getCell(cells, columns.name), getCell(cells, columns.sku)];
  const isCoded = /\d/.test(joinText(sku)) && sku.length === 1 && isName(name);
  const isPriced = columns.unitCost !== undefined || columns.lineTotal !== undefined;
  return {
    words: cells.flat(),
    name,
    sku,
    figures: { ...figures, quantity },
    hasFigures:
      Boolean(quantity ?? figures.unitCost ?? figures.lineTotal) || (isCoded && !isPriced),
    isCredit: [columns.quantity, columns.lineTotal].some(index =>
      isNegative(joinText(getCell(cells, index))),
    ),
  };
}

/** Items can resume after the subtotal of a section, but so can an address or a tax table. */
function isCertainItem({ name, sku, figures }: BodyRow): boolean {
  const isCoded =
    sku.length === 1 && /\d/.test(joinText(sku)) && figures.quantity?.isCertain === true;
  return isName(name) && (isCoded || findConsistentValues(figures) !== undefined);
}

/** Moves a labelled code, as in "Rye flour (SKU: RF-10)", from name to an empty sku. */
function separateSku(name: Words, sku: Words): { name: Words; sku: Words } {
  const labelIndex = name.findIndex(({ text }) => SKU_LABEL.test(text));
  const code = name[labelIndex + 1];
  return sku.length === 0 && labelIndex >= 0 && code
    ? { name: name.toSpliced(labelIndex, 2), sku: [code] }
    : { name, sku };
}

/** Returns the one line of an item's rows, or none if it is a charge, a credit or not delivered. */
function toLineItems(rows: BodyRow[]): LineItem[] {
  const figureRow = rows.find(row => row.hasFigures);
  const { name, sku } = separateSku(
    rows.flatMap(row => row.name),
    rows.flatMap(row => row.sku),
  );
  if (!figureRow || figureRow.isCredit || !isName(name) || getRowKind(joinText(name)) !== 'item') {
    return [];
  }
  const values = reconcileFigures(figureRow.figures);
  return values.quantity > 0 ? [toLineItem(name, sku, values)] : [];
}
