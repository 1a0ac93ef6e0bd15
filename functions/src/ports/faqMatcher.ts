/** Entries that share an id are alternative phrasings of one FAQ. */
export interface MatchableFaq {
  id: string;
  question: string;
  answer: string;
}

export interface FaqMatcher {
  /** Resolves to the id of the entry of faqs that answers text, or undefined if none clearly does. */
  findFaqId(text: string, faqs: readonly MatchableFaq[]): Promise<string | undefined>;
}
