export type LineItemField = 'name' | 'sku' | 'quantity' | 'unitCost';

/** Amounts are decimal strings with a point and no grouping, such as "1250.40". */
export interface LineItem {
  name: string;
  sku?: string;
  quantity: number;
  unitCost?: string;
  lineTotal?: string;
  /** The fields that the user should compare with the photo. */
  uncertainFields: LineItemField[];
}

export interface ParsedDocument {
  lines: LineItem[];
  supplierName?: string;
  /** The printed sum of the lines, before tax and carriage. */
  total?: string;
}
