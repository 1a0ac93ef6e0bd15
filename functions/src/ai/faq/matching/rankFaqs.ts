import type { FaqProfile } from './faqProfiles';
import { getSimilarity, type Phrase } from './similarity';

/** An FAQ whose topicDistance exceeds this may be about something other than its topic. */
const MAX_CERTAIN_TOPIC_DISTANCE = 0.07;

interface Candidate {
  faq: FaqProfile;
  /** The similarity of the message to the FAQ's own question. */
  similarity: number;
}

function getScore(
  message: Phrase,
  { faq, similarity }: Candidate,
  candidates: Candidate[],
): number {
  const topicScore = Math.max(
    ...faq.topics.map(topic => {
      // Of the FAQs on one topic, only the closest to message takes the topic's full score.
      const siblings = candidates.filter(candidate => candidate.faq.topics.includes(topic));
      const maxSimilarity = Math.max(...siblings.map(sibling => sibling.similarity));
      return getSimilarity(message, topic) - (maxSimilarity - similarity) - faq.topicDistance;
    }),
  );
  // "Do you do funeral flowers?" resembles "Do you do wedding flowers?" but not its topic.
  const isTopicCertain = faq.topics.length > 0 && faq.topicDistance <= MAX_CERTAIN_TOPIC_DISTANCE;
  return Math.max(topicScore, isTopicCertain ? (similarity + topicScore) / 2 : similarity);
}

/** Returns faqs with their scores for message, highest first. */
export function rankFaqs(
  message: Phrase,
  faqs: FaqProfile[],
): { faq: FaqProfile; score: number }[] {
  const candidates = faqs.map(faq => ({ faq, similarity: getSimilarity(message, faq) }));
  return candidates
    .map(candidate => ({ faq: candidate.faq, score: getScore(message, candidate, candidates) }))
    .sort((left, right) => right.score - left.score);
}
