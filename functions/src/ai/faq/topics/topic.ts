/** A subject that customers of many kinds of shop ask about. All phrasings are model-labelled. */
export interface Topic {
  id: string;
  /** Space-separated words that indicate the topic. */
  keywords: string;
  /** Run `npm run build:topics` after changing these. */
  examples: string[];
}

export const PRICES_TOPIC_ID = 'prices';
