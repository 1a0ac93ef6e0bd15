import { AppError } from '../../../../contracts/errors';
import { getCurrencyDecimals } from '../../../../contracts/money';
import {
  MAX_INTAKE_LINE_COUNT,
  MAX_SUPPLIER_NAME_LENGTH,
  type ScannedLine,
  type StockMatch,
} from '../../../../contracts/pocket/models';
import { toQuantityMilli } from '../../../../contracts/quantity';
import { MAX_ITEM_NAME_LENGTH, MAX_SKU_LENGTH } from '../../../../contracts/shop/stock';
import { readBusiness } from '../../account/collections';
import type { ActionHandler } from '../../actions/actionHandler';
import type { LineItem } from '../../ai/lineItems/lineItem';
import { parseLineItems } from '../../ai/lineItems/parseLineItems';
import { truncateText } from '../../text/truncateText';
import { recognizeInlineImage } from '../recognizeInlineImage';
import { matchLine } from './findStockMatch';

/** Scales through the exponent, because 1.005 * 100 is 100.49999999999999 in floating point. */
function toMinorUnits(amount: string | undefined, currency: string): number | undefined {
  return amount === undefined
    ? undefined
    : Math.round(Number(`${amount}e${getCurrencyDecimals(currency)}`));
}

function toScannedLine(item: LineItem, currency: string): ScannedLine {
  return {
    name: truncateText(item.name, MAX_ITEM_NAME_LENGTH),
    sku: item.sku ? truncateText(item.sku, MAX_SKU_LENGTH) : undefined,
    quantityMilli: toQuantityMilli(item.quantity),
    unitCostMinor: toMinorUnits(item.unitCost, currency),
    lineTotalMinor: toMinorUnits(item.lineTotal, currency),
    uncertainFields: item.uncertainFields,
  };
}

/** A certain match identifies the item, so its name and SKU need no further check. */
function attachMatch(line: ScannedLine, match: StockMatch | undefined): ScannedLine {
  const uncertainFields =
    match && !match.isUncertain
      ? line.uncertainFields.filter(field => field !== 'name' && field !== 'sku')
      : line.uncertainFields;
  return { ...line, uncertainFields, match };
}

export const extractLineItems: ActionHandler<'extractLineItems'> = async (
  { imageBase64 },
  context,
) => {
  const [page, business] = await Promise.all([
    recognizeInlineImage(context, imageBase64),
    readBusiness(context),
  ]);
  const { lines: items, supplierName, total } = parseLineItems(page);
  if (items.length === 0) {
    throw new AppError({ code: 'no_items_found' });
  }
  if (items.length > MAX_INTAKE_LINE_COUNT) {
    throw new AppError({ code: 'too_many_lines' });
  }
  const lines = items.map(item => toScannedLine(item, business.currency));
  return {
    lines: await Promise.all(
      lines.map(async line => attachMatch(line, await matchLine(context, line))),
    ),
    supplierName: supplierName && truncateText(supplierName, MAX_SUPPLIER_NAME_LENGTH),
    totalMinor: toMinorUnits(total, business.currency),
  };
};
