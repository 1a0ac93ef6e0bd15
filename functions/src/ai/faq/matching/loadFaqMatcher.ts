import type { FaqMatcher } from '../../../ports/faqMatcher';
import { loadSentenceEncoder } from '../sentenceEncoder';
import { extractQueries } from './extractQueries';
import { createFaqProfiler } from './faqProfiles';
import { selectFaqId } from './selectFaq';
import { createPhrase } from './similarity';

const MAX_QUERY_COUNT = 3;

export async function loadFaqMatcher(): Promise<FaqMatcher> {
  const encodeSentences = await loadSentenceEncoder();
  const getFaqProfiles = createFaqProfiler(encodeSentences);
  return {
    async findFaqId(text, faqs) {
      const profiles = await getFaqProfiles(faqs);
      const faqWords = profiles.flatMap(faq =>
        faq.questions.flatMap(question => question.text.split(' ')),
      );
      const queries = extractQueries(text, [...new Set(faqWords)]);
      if (queries.length > MAX_QUERY_COUNT) {
        return undefined;
      }
      const embeddings = await encodeSentences(queries.map(query => query.text));
      const faqIds = queries.map((query, index) =>
        selectFaqId(createPhrase(query.text, embeddings[index] ?? []), query.isQuestion, profiles),
      );
      // One FAQ must answer every question, or part of the message would go unanswered.
      return new Set(faqIds).size === 1 ? faqIds[0] : undefined;
    },
  };
}
