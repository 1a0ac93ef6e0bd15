import {
  getMeanVector,
  normalizeVector,
  type Vector,
} from '../../../functions/src/ai/faq/matching/vectors';
import type { EncodeSentences } from '../../../functions/src/ai/faq/sentenceEncoder';
import { normalizeText } from '../../../functions/src/ai/faq/text/normalizeText';
import type { Topic } from '../../../functions/src/ai/faq/topics/topic';

export async function computeTopicCentroid(
  topic: Topic,
  encodeSentences: EncodeSentences,
): Promise<Vector> {
  return normalizeVector(getMeanVector(await encodeSentences(topic.examples.map(normalizeText))));
}
