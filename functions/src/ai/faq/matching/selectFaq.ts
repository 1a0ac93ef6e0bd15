import type { FaqProfile } from './faqProfiles';
import { isInScope } from './faqScope';
import { rankFaqs } from './rankFaqs';
import { getSimilarity, type Phrase } from './similarity';
import { TOPIC_PROFILES } from './topicProfiles';

/** The one threshold, for every shop. docs/ai-replies.md gives the figures that it yields. */
const MIN_CONFIDENCE = 0.86;

const MIN_FAQ_MARGIN = 0.02;
const MIN_TOPIC_MARGIN = -0.1;
const MAX_MARGIN = 0.25;
const FAQ_MARGIN_WEIGHT = 1.5;
const TOPIC_MARGIN_WEIGHT = 0.5;
const QUESTION_BONUS = 0.04;
/**
 * The nearest of many FAQ questions is closer by chance, so each doubling of their count beyond
 * BASE_QUESTION_COUNT costs DOUBLING_PENALTY.
 */
const BASE_QUESTION_COUNT = 16;
const DOUBLING_PENALTY = 0.066;

/**
 * Returns the id of the FAQ that answers message. It must score well and lead both the other FAQs
 * and the topics for which the shop has no FAQ.
 */
export function selectFaqId(
  message: Phrase,
  isQuestion: boolean,
  faqs: FaqProfile[],
): string | undefined {
  const candidates = faqs.filter(faq => isInScope(faq, message));
  const [best, secondBest] = rankFaqs(message, candidates);
  if (!best) {
    return undefined;
  }
  const coveredTopics = new Set(candidates.flatMap(faq => faq.topics));
  const uncoveredTopicScores = TOPIC_PROFILES.filter(topic => !coveredTopics.has(topic)).map(
    topic => getSimilarity(message, topic),
  );
  const faqMargin = best.score - (secondBest?.score ?? 0);
  const topicMargin = best.score - Math.max(...uncoveredTopicScores);
  const questionCount = faqs.flatMap(faq => faq.questions).length;
  const confidence =
    best.score +
    FAQ_MARGIN_WEIGHT * Math.min(faqMargin, MAX_MARGIN) +
    TOPIC_MARGIN_WEIGHT * Math.min(topicMargin, MAX_MARGIN) +
    (isQuestion ? QUESTION_BONUS : 0) -
    DOUBLING_PENALTY * Math.log2(Math.max(1, questionCount / BASE_QUESTION_COUNT));
  const isAmbiguous = faqMargin < MIN_FAQ_MARGIN || topicMargin < MIN_TOPIC_MARGIN;
  return !isAmbiguous && confidence >= MIN_CONFIDENCE ? best.faq.id : undefined;
}
