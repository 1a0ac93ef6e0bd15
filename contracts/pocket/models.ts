import { getBusinessPath } from '../paths';

export const MAX_INTAKE_LINE_COUNT = 200;
export const MAX_INTAKE_PAGE_COUNT = 10;
export const MAX_SUPPLIER_NAME_LENGTH = 80;
export const MAX_DOCUMENT_TITLE_LENGTH = 120;
export const MAX_DOCUMENT_TEXT_LENGTH = 20_000;

export type LineField = 'name' | 'sku' | 'quantity' | 'unitCost';

/** A stock item as any member may see it. */
export interface StockMatch {
  stockItemId: string;
  name: string;
  sku: string;
  /** Present for managers only. */
  onHandMilli?: number;
  /** Set if the item only resembles the line. */
  isUncertain?: boolean;
}

export interface LineValues {
  name: string;
  sku?: string;
  quantityMilli: number;
  unitCostMinor?: number;
}

export interface ScannedLine extends LineValues {
  lineTotalMinor?: number;
  uncertainFields: LineField[];
  match?: StockMatch;
}

export interface ScannedPage {
  lines: ScannedLine[];
  supplierName?: string;
  /** The printed sum of the lines, before tax and carriage. */
  totalMinor?: number;
}

export interface PostedLine extends LineValues {
  stockItemId: string;
  sku: string;
  isNewItem: boolean;
}

/** An intake is stored when it is posted, and never changes. Until then it is a draft on the phone. */
export interface StockIntake<Time = number> {
  id: string;
  state: 'posted';
  supplierName?: string;
  sourceImageKeys: string[];
  lines: PostedLine[];
  currency: string;
  postedBy: string;
  postedAt: Time;
  /** Equal for two intakes that add the same quantities of the same items. */
  fingerprint: string;
  /** The stock item of each line, by the name key of the supplier's wording. */
  itemIdsByNameKey: Record<string, string>;
  /** The keys of `itemIdsByNameKey`, for an `array-contains` query. */
  nameKeys: string[];
}

export interface HandwrittenDocument<Time = number> {
  id: string;
  ownerId: string;
  state: 'saved';
  title: string;
  text: string;
  docKey: string;
  savedAt: Time;
}

export function getStockIntakesPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/stockIntakes`;
}

export function getDocumentsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/documents`;
}
