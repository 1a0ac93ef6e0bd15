import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../../contracts/errors';
import type { LineValues } from '../../../../contracts/pocket/models';
import {
  DEFAULT_UNIT,
  getNameKey,
  getSkuKey,
  type StockItem,
} from '../../../../contracts/shop/stock';
import type { BusinessContext } from '../../dependencies';
import { addStockQuantity, createStockItems, getStockItems } from '../../shop/stock/stockItems';

type InputLine = LineValues & { stockItemId?: string };

/** What an intake adds to one item. A receipt often lists the same item on several lines. */
export interface StockAddition {
  /** Undefined for an item that the intake creates. */
  storedItem?: StockItem;
  name: string;
  sku?: string;
  quantityMilli: number;
  lines: InputLine[];
}

function getItemKey({ stockItemId, sku, name }: InputLine): string {
  if (stockItemId) {
    return `id:${stockItemId}`;
  }
  return sku ? `sku:${getSkuKey(sku)}` : `name:${getNameKey(name) || name}`;
}

/** Groups `lines` by item. Throws `stock_item_not_found`. */
export async function readAdditions(
  context: BusinessContext,
  lines: readonly InputLine[],
): Promise<StockAddition[]> {
  const itemIds = new Set(lines.flatMap(line => line.stockItemId ?? []));
  const snapshots = await Promise.all([...itemIds].map(id => getStockItems(context).doc(id).get()));
  const itemsById = new Map(snapshots.map(snapshot => [snapshot.id, snapshot.data()]));

  const additionsByKey = new Map<string, StockAddition>();
  for (const line of lines) {
    const storedItem = line.stockItemId ? itemsById.get(line.stockItemId) : undefined;
    if (line.stockItemId && !storedItem) {
      throw new AppError({ code: 'stock_item_not_found', lineName: line.name });
    }
    const { name, sku } = storedItem ?? line;
    const key = getItemKey(line);
    const addition = additionsByKey.get(key) ?? {
      storedItem,
      name,
      sku,
      quantityMilli: 0,
      lines: [],
    };
    addition.quantityMilli += line.quantityMilli;
    addition.lines.push(line);
    additionsByKey.set(key, addition);
  }
  return [...additionsByKey.values()];
}

export interface AppliedAddition extends StockAddition {
  item: StockItem;
}

/** Creates the new items and adds to the stored ones. Call it before the transaction's other writes. */
export async function applyAdditions(
  context: BusinessContext,
  transaction: Transaction,
  additions: readonly StockAddition[],
): Promise<AppliedAddition[]> {
  const newAdditions = additions.filter(addition => !addition.storedItem);
  const createdItems = await createStockItems(
    context,
    transaction,
    newAdditions.map(({ name, sku, quantityMilli }) => ({
      name,
      sku,
      quantityMilli,
      unit: DEFAULT_UNIT,
    })),
  );
  for (const { storedItem, quantityMilli } of additions) {
    if (storedItem) {
      addStockQuantity(context, transaction, storedItem.id, quantityMilli);
    }
  }
  return additions.flatMap(addition => {
    const item = addition.storedItem ?? createdItems[newAdditions.indexOf(addition)];
    return item ? { ...addition, item } : [];
  });
}
