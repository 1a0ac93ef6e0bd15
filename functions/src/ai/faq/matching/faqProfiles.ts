import type { MatchableFaq } from '../../../ports/faqMatcher';
import type { EncodeSentences } from '../sentenceEncoder';
import { normalizeText } from '../text/normalizeText';
import { PRICES_TOPIC_ID } from '../topics/topic';
import { createPhrase, getSimilarity, type Phrase, type Profile } from './similarity';
import { TOPIC_PROFILES, type TopicProfile } from './topicProfiles';
import { getMeanVector, normalizeVector } from './vectors';

interface Question extends Phrase {
  /** The similarity to each entry of TOPIC_PROFILES. */
  topicSimilarities: number[];
}

export interface FaqProfile extends Profile {
  id: string;
  questions: Question[];
  /** Normalized text. */
  answer: string;
  /** The topics whose examples count as phrasings of this FAQ. */
  topics: TopicProfile[];
  /** How far the FAQ's wording is from typical for its topics; 0 if typical. */
  topicDistance: number;
}

const MAX_FAQ_COUNT = 1000;
const MAX_QUESTION_LENGTH = 200;
const MAX_ANSWER_LENGTH = 2000;
const MAX_CACHED_QUESTION_COUNT = 3000;
const MIN_TOPIC_SIMILARITY = 0.55;
const TYPICAL_TOPIC_SIMILARITY = 0.68;
/** An FAQ also takes each topic whose similarity is within this distance of its best. */
const TOPIC_TOLERANCE = 0.04;

/** Forms whose topic is known although the item's name dominates: "How much is a haircut?". */
const QUESTION_FORMS = [
  {
    topicId: PRICES_TOPIC_ID,
    pattern: /\b(?:how much (?:is|are|does|for|do you charge)|costs?|prices?)\b/,
  },
  {
    topicId: 'duration',
    pattern: /^how long (?:does|do|will) (?!.*(?:deliver|ship|refund)).* take$/,
  },
];
/** A topic this similar overrides QUESTION_FORMS: "How much is delivery?". */
const FORM_OVERRIDE_SIMILARITY = 0.72;

function findTopics(questions: Question[]): Pick<FaqProfile, 'topics' | 'topicDistance'> {
  const similarities = getMeanVector(questions.map(question => question.topicSimilarities));
  const maxSimilarity = Math.max(...similarities);
  const minSimilarity = Math.max(MIN_TOPIC_SIMILARITY, maxSimilarity - TOPIC_TOLERANCE);
  const topics = TOPIC_PROFILES.filter((_, index) => (similarities[index] ?? 0) >= minSimilarity);
  const formTopicId = QUESTION_FORMS.find(({ pattern }) =>
    questions.every(({ text }) => pattern.test(text)),
  )?.topicId;
  if (formTopicId && maxSimilarity < FORM_OVERRIDE_SIMILARITY) {
    return { topics: TOPIC_PROFILES.filter(topic => topic.id === formTopicId), topicDistance: 0 };
  }
  return { topics, topicDistance: Math.max(0, TYPICAL_TOPIC_SIMILARITY - maxSimilarity) };
}

function createFaqProfile(id: string, questions: Question[], answer: string): FaqProfile {
  return {
    id,
    questions,
    answer: normalizeText(answer.slice(0, MAX_ANSWER_LENGTH).replace(/\p{Sc}/gu, ' price ')),
    ...findTopics(questions),
    centroid: normalizeVector(getMeanVector(questions.map(question => question.embedding))),
    stems: new Set(questions.flatMap(question => question.stems)),
    ngramVectors: questions.map(question => question.ngramVector),
  };
}

/** Returns a function that profiles FAQs. It caches by question text, so an edit applies at once. */
export function createFaqProfiler(encodeSentences: EncodeSentences) {
  const cache = new Map<string, Question>();

  async function getQuestions(texts: string[]): Promise<Map<string, Question>> {
    const questions = new Map<string, Question>();
    for (const text of texts) {
      const cachedQuestion = cache.get(text);
      if (cachedQuestion) {
        questions.set(text, cachedQuestion);
      }
    }
    const missingTexts = [...new Set(texts)].filter(text => !questions.has(text));
    for (const [index, embedding] of (await encodeSentences(missingTexts)).entries()) {
      const phrase = createPhrase(missingTexts[index] ?? '', embedding);
      const topicSimilarities = TOPIC_PROFILES.map(topic => getSimilarity(phrase, topic));
      const question = { ...phrase, topicSimilarities };
      questions.set(phrase.text, question);
      cache.set(phrase.text, question);
    }
    // A Map iterates in insertion order, so this evicts the oldest entries.
    for (const text of cache.keys()) {
      if (cache.size <= MAX_CACHED_QUESTION_COUNT) {
        break;
      }
      cache.delete(text);
    }
    return questions;
  }

  return async function getFaqProfiles(faqs: readonly MatchableFaq[]): Promise<FaqProfile[]> {
    const entries = faqs
      .slice(0, MAX_FAQ_COUNT)
      .map(faq => ({ ...faq, question: normalizeText(faq.question).slice(0, MAX_QUESTION_LENGTH) }))
      .filter(faq => faq.question !== '');
    const questions = await getQuestions(entries.map(entry => entry.question));
    const answersById = new Map(entries.map(entry => [entry.id, entry.answer]));
    return [...answersById].map(([id, answer]) => {
      const phrasings = entries.filter(entry => entry.id === id);
      return createFaqProfile(
        id,
        phrasings.flatMap(entry => questions.get(entry.question) ?? []),
        answer,
      );
    });
  };
}
