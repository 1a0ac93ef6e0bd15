export type PocketErrorDetails =
  | { code: 'invalid_image' }
  | { code: 'no_text_found' }
  | { code: 'no_items_found' }
  | { code: 'too_many_lines' }
  | { code: 'stock_item_not_found'; lineName: string }
  | { code: 'duplicate_intake'; postedBy: string; postedAtMs: number };
