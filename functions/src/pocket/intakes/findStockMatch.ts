import { FieldPath } from 'firebase-admin/firestore';
import type { LineValues, StockMatch } from '../../../../contracts/pocket/models';
import { getLongestWord, splitSearchWords } from '../../../../contracts/search';
import { getNameKey, type StockItem } from '../../../../contracts/shop/stock';
import type { ActionContext, ActionHandler } from '../../actions/actionHandler';
import { listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { findItemsBySku, getStockItems } from '../../shop/stock/stockItems';
import { getStockIntakes } from '../collections';
import { findSimilarItem, getNameSimilarity, isSameName } from './nameSimilarity';
import { toStockMatch } from './toStockMatch';

const CANDIDATE_COUNT_PER_TOKEN = 25;
const PREFIX_LENGTH = 3;
/** Below this, a supplier's code may equal the SKU of an unrelated item by coincidence. */
const MIN_SKU_NAME_SIMILARITY = 0.3;

/** Returns the item that the latest intake with this wording was posted to. */
async function findPreviousItem(context: BusinessContext, nameKey: string) {
  const [intake] = listData(
    await getStockIntakes(context)
      .where('nameKeys', 'array-contains', nameKey)
      .orderBy('postedAt', 'desc')
      .limit(1)
      .get(),
  );
  const itemId = intake?.itemIdsByNameKey[nameKey];
  return itemId ? (await getStockItems(context).doc(itemId).get()).data() : undefined;
}

/** Queries by several tokens, because any one word can be misread or joined to the next. */
async function listCandidates(context: BusinessContext, name: string): Promise<StockItem[]> {
  const words = splitSearchWords(name);
  const [firstWord = ''] = words;
  const prefix = Array.from(firstWord).slice(0, PREFIX_LENGTH).join('');
  const snapshots = await Promise.all(
    [...new Set([getLongestWord(words), firstWord, prefix])].map(token =>
      getStockItems(context)
        .where(new FieldPath('searchTokens', token), '==', true)
        .limit(CANDIDATE_COUNT_PER_TOKEN)
        .get(),
    ),
  );
  return [...new Map(snapshots.flatMap(listData).map(item => [item.id, item])).values()];
}

async function findItemByName(context: BusinessContext, name: string) {
  const nameKey = getNameKey(name);
  if (nameKey === '') {
    return undefined;
  }
  const [sameNameItems, previousItem] = await Promise.all([
    getStockItems(context).where('nameKey', '==', nameKey).limit(2).get().then(listData),
    findPreviousItem(context, nameKey),
  ]);
  const exactItem = sameNameItems.length === 1 ? sameNameItems[0] : previousItem;
  if (exactItem) {
    return { item: exactItem, isUncertain: false };
  }
  const item = findSimilarItem(name, await listCandidates(context, name));
  return item && { item, isUncertain: !isSameName(name, item.name) };
}

async function findItemBySku(context: BusinessContext, sku: string, name: string) {
  const [item] = (await findItemsBySku(context, [sku])).values();
  return (
    item && { item, isUncertain: getNameSimilarity(name, item.name) < MIN_SKU_NAME_SIMILARITY }
  );
}

/** Matches by SKU, then by name, then by an earlier intake's wording, then by a similar name. */
export async function matchLine(
  context: ActionContext,
  { name, sku }: Pick<LineValues, 'name' | 'sku'>,
): Promise<StockMatch | undefined> {
  const skuResult = sku ? await findItemBySku(context, sku, name) : undefined;
  const result = skuResult ?? (await findItemByName(context, name));
  return (
    result && { ...toStockMatch(result.item, context.user.role), isUncertain: result.isUncertain }
  );
}

export const findStockMatch: ActionHandler<'findStockMatch'> = async (line, context) => ({
  match: await matchLine(context, line),
});
