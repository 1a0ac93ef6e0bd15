import { writeFileSync } from 'node:fs';
import { serializeVector } from '../../../functions/src/ai/faq/matching/vectors';
import { loadSentenceEncoder } from '../../../functions/src/ai/faq/sentenceEncoder';
import { ALL_TOPICS } from '../../../functions/src/ai/faq/topics/allTopics';
import { computeTopicCentroid } from './computeTopicCentroid';

const OUTPUT_PATH = 'functions/src/ai/faq/topics/topicCentroids.json';

/** Embeds the topic examples ahead of time, which saves every cold start several seconds. */
async function writeTopicCentroids(): Promise<void> {
  const encodeSentences = await loadSentenceEncoder();
  const centroids: Record<string, string> = {};
  for (const topic of ALL_TOPICS) {
    centroids[topic.id] = serializeVector(await computeTopicCentroid(topic, encodeSentences));
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(centroids, null, 2)}\n`);
}

void writeTopicCentroids();
