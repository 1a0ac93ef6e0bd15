import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { AppError } from '../../../../contracts/errors';
import {
  createStockSearchFields,
  getSkuKey,
  getStockItemsPath,
  type IndexedStockItem,
  type StockItem,
} from '../../../../contracts/shop/stock';
import { getCollection, listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';

const MAX_IN_FILTER_SIZE = 30;
/** Omits the characters that look like another one: 0, 1, I, L and O. */
const SKU_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GENERATED_SKU_LENGTH = 6;

export function getStockItems({ firestore, businessId }: BusinessContext) {
  return getCollection<IndexedStockItem>(firestore, getStockItemsPath(businessId));
}

/** Returns the items that have one of `skus`, keyed by `getSkuKey`. */
export async function findItemsBySku(
  context: BusinessContext,
  skus: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, IndexedStockItem>> {
  const skuKeys = [...new Set(skus.map(getSkuKey))];
  const queries = [];
  for (let index = 0; index < skuKeys.length; index += MAX_IN_FILTER_SIZE) {
    const batch = skuKeys.slice(index, index + MAX_IN_FILTER_SIZE);
    queries.push(getStockItems(context).where('skuKey', 'in', batch));
  }
  const snapshots = await Promise.all(
    queries.map(query => (transaction ? transaction.get(query) : query.get())),
  );
  return new Map(snapshots.flatMap(listData).map(item => [item.skuKey, item]));
}

/** Adds the search fields. Throws `sku_taken` if a SKU belongs to another item, stored or in `items`. */
export async function indexItems(
  context: BusinessContext,
  transaction: Transaction,
  items: readonly StockItem[],
): Promise<IndexedStockItem[]> {
  const skus = items.map(item => item.sku);
  const itemsBySkuKey = await findItemsBySku(context, skus, transaction);
  return items.map(item => {
    const indexedItem = { ...item, ...createStockSearchFields(item.name, item.sku) };
    const existing = itemsBySkuKey.get(indexedItem.skuKey);
    if (existing && existing.id !== item.id) {
      throw new AppError({ code: 'sku_taken', sku: item.sku, itemName: existing.name });
    }
    itemsBySkuKey.set(indexedItem.skuKey, indexedItem);
    return indexedItem;
  });
}

function generateSku(): string {
  const characters = Array.from({ length: GENERATED_SKU_LENGTH }, () =>
    SKU_ALPHABET.charAt(randomInt(SKU_ALPHABET.length)),
  );
  return `TS-${characters.join('')}`;
}

/** An absent `sku` is generated. */
export type NewStockItem = Omit<StockItem, 'id' | 'sku'> & { sku?: string };

/**
 * Creates the items and returns them in the same order. Throws `sku_taken` if another item, stored
 * or new, has one of the SKUs. It reads and then writes, so call it after the transaction's other
 * reads and before its other writes.
 */
export async function createStockItems(
  context: BusinessContext,
  transaction: Transaction,
  newItems: readonly NewStockItem[],
): Promise<StockItem[]> {
  const stockItems = getStockItems(context);
  const items = newItems.map(({ sku, name, quantityMilli, unit }) => ({
    id: stockItems.doc().id,
    sku: sku ?? generateSku(),
    name,
    quantityMilli,
    unit,
  }));
  for (const item of await indexItems(context, transaction, items)) {
    transaction.create(stockItems.doc(item.id), item);
  }
  return items;
}

/** Adds a signed quantity to an item that exists. It only writes. */
export function addStockQuantity(
  context: BusinessContext,
  transaction: Transaction,
  itemId: string,
  quantityMilli: number,
): void {
  transaction.update(getStockItems(context).doc(itemId), {
    quantityMilli: FieldValue.increment(quantityMilli),
  });
}
