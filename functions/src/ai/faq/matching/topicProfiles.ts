import { getContentStems } from '../text/contentStems';
import { normalizeText } from '../text/normalizeText';
import { ALL_TOPICS } from '../topics/allTopics';
import type { Topic } from '../topics/topic';
import topicCentroids from '../topics/topicCentroids.json';
import type { Profile } from './similarity';
import { createNgramVector } from './termWeights';
import { parseVector } from './vectors';

export interface TopicProfile extends Profile {
  id: string;
}

const serializedCentroids: Record<string, string> = topicCentroids;

function createTopicProfile(topic: Topic): TopicProfile {
  const centroid = serializedCentroids[topic.id];
  if (centroid === undefined) {
    throw new Error(`topicCentroids.json lacks topic ${topic.id}; run npm run build:topics`);
  }
  const stemLists = [...topic.examples, ...topic.keywords.split(' ')].map(text =>
    getContentStems(normalizeText(text)),
  );
  return {
    id: topic.id,
    centroid: parseVector(centroid),
    stems: new Set(stemLists.flat()),
    ngramVectors: stemLists.map(createNgramVector),
  };
}

export const TOPIC_PROFILES = ALL_TOPICS.map(createTopicProfile);
