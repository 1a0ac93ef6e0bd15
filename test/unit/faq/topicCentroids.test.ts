import { computeTopicCentroid } from '../../../dev/eval/topics/computeTopicCentroid';
import { TOPIC_PROFILES } from '../../../functions/src/ai/faq/matching/topicProfiles';
import { getDotProduct } from '../../../functions/src/ai/faq/matching/vectors';
import { loadSentenceEncoder } from '../../../functions/src/ai/faq/sentenceEncoder';
import { ALL_TOPICS } from '../../../functions/src/ai/faq/topics/allTopics';

it('stores the centroid of the current examples of each topic (npm run build:topics)', async () => {
  const encodeSentences = await loadSentenceEncoder();
  const staleTopicIds = [];
  for (const [index, topic] of ALL_TOPICS.entries()) {
    const centroid = await computeTopicCentroid(topic, encodeSentences);
    if (getDotProduct(centroid, TOPIC_PROFILES[index]?.centroid ?? []) < 0.9999) {
      staleTopicIds.push(topic.id);
    }
  }
  expect(staleTopicIds).toEqual([]);
}, 180_000);
