import { FieldPath, type Query } from 'firebase-admin/firestore';
import { splitSearchWords } from '../../../../contracts/search';
import {
  createStockSearchFields,
  getNameKey,
  getSkuKey,
  matchesStockSearch,
  removeSearchFields,
  type IndexedStockItem,
  type StockItem,
} from '../../../../contracts/shop/stock';
import { listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { getStockItems } from './stockItems';

/** Further words filter the page in memory. */
const MAX_FILTER_COUNT = 10;
const MAX_CODE_POINT = '\u{10FFFF}';

/** Reads the items without their search tokens, which are most of a document. */
async function readItems(query: Query<IndexedStockItem>): Promise<StockItem[]> {
  const projection = query.select('id', 'sku', 'name', 'quantityMilli', 'unit');
  return listData(await (projection as Query<StockItem>).get());
}

/** Returns the item whose SKU is `text` and the first items whose name starts with it. */
async function findBestMatches(context: BusinessContext, text: string, limit: number) {
  const nameKey = getNameKey(text);
  const queries = [
    getStockItems(context).where('skuKey', '==', getSkuKey(text)),
    getStockItems(context)
      .where('nameKey', '>=', nameKey)
      .where('nameKey', '<', nameKey + MAX_CODE_POINT)
      .orderBy('nameKey')
      .limit(limit),
  ];
  return (await Promise.all(queries.map(readItems))).flat();
}

function sortByRelevance(items: IndexedStockItem[], text: string): IndexedStockItem[] {
  const skuKey = getSkuKey(text);
  const nameKey = getNameKey(text);
  const getRank = (item: IndexedStockItem) =>
    item.skuKey === skuKey ? 0 : item.nameKey.startsWith(nameKey) ? 1 : 2;
  return items.sort((a, b) => getRank(a) - getRank(b) || a.nameKey.localeCompare(b.nameKey, 'en'));
}

/**
 * Returns up to `limit` items in which each word of `text` starts a word of the name or SKU: the
 * exact SKU, then names that start with `text`, then the rest. It reads at most 2 * `limit` + 2
 * documents, whatever the number of items.
 */
export async function searchStockItems(
  context: BusinessContext,
  text: string,
  limit: number,
): Promise<{ items: StockItem[]; hasMore: boolean }> {
  const words = [...new Set(splitSearchWords(text))];
  if (words.length === 0) {
    return { items: [], hasMore: false };
  }
  const query = words
    .slice(0, MAX_FILTER_COUNT)
    .reduce<Query<IndexedStockItem>>(
      (filtered, word) => filtered.where(new FieldPath('searchTokens', word), '==', true),
      getStockItems(context),
    );
  const page = await readItems(query.limit(limit + 1));
  const hasMore = page.length > limit;
  // The page is in id order, so a truncated one can lack the best matches.
  const bestMatches = hasMore ? await findBestMatches(context, text, limit) : [];

  const itemsById = new Map([...page, ...bestMatches].map(item => [item.id, item]));
  const matches = [...itemsById.values()]
    .map(item => ({ ...item, ...createStockSearchFields(item.name, item.sku) }))
    .filter(item => matchesStockSearch(item, text));
  const items = sortByRelevance(matches, text).slice(0, limit).map(removeSearchFields);
  return { items, hasMore };
}
