import { z } from 'zod';
import { getBusinessPath } from '../paths';
import { createPrefixTokens, splitSearchWords } from '../search';

export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_SKU_LENGTH = 64;
const MAX_UNIT_LENGTH = 20;
export const DEFAULT_UNIT = 'each';

export const itemNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the item's name.")
  .max(MAX_ITEM_NAME_LENGTH, `A name can have up to ${MAX_ITEM_NAME_LENGTH} characters.`);

export const skuSchema = z
  .string()
  .trim()
  .min(1, 'Enter the SKU.')
  .max(MAX_SKU_LENGTH, `A SKU can have up to ${MAX_SKU_LENGTH} characters.`);

export const unitSchema = z
  .string()
  .trim()
  .min(1, 'Enter the unit.')
  .max(MAX_UNIT_LENGTH, `A unit can have up to ${MAX_UNIT_LENGTH} characters.`);

export interface StockItem {
  id: string;
  sku: string;
  name: string;
  /** Thousandths of `unit`. Negative if the tills have sold more than was recorded. */
  quantityMilli: number;
  unit: string;
}

/** The fields that are derived from an item's name and SKU for queries. */
export interface StockSearchFields {
  /** Unique in a business. */
  skuKey: string;
  nameKey: string;
  /** A map, because a query can have many equality filters but only one `array-contains`. */
  searchTokens: Record<string, true>;
}

export type IndexedStockItem = StockItem & StockSearchFields;

export function getStockItemsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/stockItems`;
}

/** Two SKUs are the same if they differ only in case or white space. */
export function getSkuKey(sku: string): string {
  return sku.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

export function getNameKey(name: string): string {
  return splitSearchWords(name).join(' ');
}

/** Indexes every prefix of each word, and of the SKU without its separators. */
export function createStockSearchFields(name: string, sku: string): StockSearchFields {
  const compactSku = splitSearchWords(sku).join('');
  const tokens = createPrefixTokens(splitSearchWords(`${name} ${sku} ${compactSku}`));
  return {
    skuKey: getSkuKey(sku),
    nameKey: getNameKey(name),
    searchTokens: Object.fromEntries(tokens.map(token => [token, true])),
  };
}

export function matchesStockSearch({ searchTokens }: StockSearchFields, text: string): boolean {
  return splitSearchWords(text).every(word => searchTokens[word] === true);
}

export function removeSearchFields({ id, sku, name, quantityMilli, unit }: StockItem): StockItem {
  return { id, sku, name, quantityMilli, unit };
}
