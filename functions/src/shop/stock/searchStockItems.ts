import { FieldPath, type Query } from 'firebase-admin/firestore';
import { splitSearchWords } from '../../../../contracts/search';
import {
  getNameKey,
  getSkuKey,
  matchesStockSearch,
  removeSearchFields,
  type IndexedStockItem,
  type StockItem,
} from '../../../../contracts/shop/stock';
import { listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { findItemsBySku, getStockItems } from './stockItems';

/** Further words filter the page in memory. */
const MAX_FILTER_COUNT = 10;
const MAX_CODE_POINT = '\u{10FFFF}';

/** Returns the item whose SKU is `text` and the first items whose name starts with it. */
async function findBestMatches(context: BusinessContext, text: string, limit: number) {
  const nameKey = getNameKey(text);
  const [itemsBySkuKey, nameMatches] = await Promise.all([
    findItemsBySku(context, [text]),
    getStockItems(context)
      .orderBy('nameKey')
      .startAt(nameKey)
      .endAt(nameKey + MAX_CODE_POINT)
      .limit(limit)
      .get(),
  ]);
  return [...itemsBySkuKey.values(), ...listData(nameMatches)];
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
  const page = listData(await query.limit(limit + 1).get());
  const hasMore = page.length > limit;
  // The page is in id order, so a truncated one can lack the best matches.
  const bestMatches = hasMore ? await findBestMatches(context, text, limit) : [];

  const matches = [...page.filter(item => matchesStockSearch(item, text)), ...bestMatches];
  const uniqueMatches = [...new Map(matches.map(item => [item.id, item])).values()];
  const items = sortByRelevance(uniqueMatches, text).slice(0, limit).map(removeSearchFields);
  return { items, hasMore };
}
