/** A subject that customers of many kinds of shop ask about. All phrasings are model-labelled. */
export interface Topic {
  id: string;
  /** True if the answer depends on the item named: the price of one item is not that of another. */
  isItemSpecific?: boolean;
  /** Space-separated words that indicate the topic. */
  keywords: string;
  /** Run `npm run build:topics` after changing these. */
  examples: string[];
}
