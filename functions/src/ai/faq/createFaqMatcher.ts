import type { FaqMatcher } from '../../ports/faqMatcher';
import { type EncodeSentences, loadSentenceEncoder } from './sentenceEncoder';

const MIN_SIMILARITY = 0.75;
const MAX_TEXT_LENGTH = 300;

export function createFaqMatcher(): FaqMatcher {
  let encoder: Promise<EncodeSentences> | undefined;
  return {
    async findFaqId(text, faqs) {
      if (faqs.length === 0 || text.trim() === '') {
        return undefined;
      }
      encoder ??= loadSentenceEncoder();
      const encodeSentences = await encoder;
      const [message = [], ...questions] = await encodeSentences(
        [text, ...faqs.map(faq => faq.question)].map(item => item.slice(0, MAX_TEXT_LENGTH)),
      );
      const similarities = questions.map(question =>
        question.reduce((sum, value, index) => sum + value * (message[index] ?? 0), 0),
      );
      const maxSimilarity = Math.max(...similarities);
      return maxSimilarity >= MIN_SIMILARITY
        ? faqs[similarities.indexOf(maxSimilarity)]?.id
        : undefined;
    },
  };
}
