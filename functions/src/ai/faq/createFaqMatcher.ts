import type { FaqMatcher } from '../../ports/faqMatcher';

/** A longer message says more than one FAQ can answer. */
const MAX_TEXT_LENGTH = 400;

/** Returns a matcher that loads its model and topics on first use. Create one per process. */
export function createFaqMatcher(): FaqMatcher {
  let loadedMatcher: Promise<FaqMatcher> | undefined;
  return {
    async findFaqId(text, faqs) {
      if (faqs.length === 0 || text.length > MAX_TEXT_LENGTH) {
        return undefined;
      }
      loadedMatcher ??= import('./matching/loadFaqMatcher').then(({ loadFaqMatcher }) =>
        loadFaqMatcher(),
      );
      return (await loadedMatcher).findFaqId(text, faqs);
    },
  };
}
