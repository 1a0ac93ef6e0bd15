import { removeSmallTalk } from '../rules/smallTalk';
import { getContentStems } from '../text/contentStems';
import { findCorrection } from '../text/findCorrection';
import { normalizeText } from '../text/normalizeText';
import { splitSentences, type Sentence } from '../text/splitSentences';
import { ALL_TOPICS } from '../topics/allTopics';

const BACK_REFERENCE = /\b(?:it|that|this|one|they|them|he|she|him|her)\b/;
const MIN_CORRECTED_LENGTH = 5;

function getWords(texts: string[]): string[] {
  return normalizeText(texts.join(' ')).split(' ');
}

const KEYWORDS = getWords(ALL_TOPICS.map(topic => topic.keywords));
const TOPIC_WORDS = new Set([
  ...KEYWORDS,
  ...getWords(ALL_TOPICS.flatMap(topic => topic.examples)),
]);

/** Replaces each unknown word that is one edit from a topic keyword or an entry of faqWords. */
function correctSpelling(text: string, faqWords: string[]): string {
  const targets = [...faqWords, ...KEYWORDS].filter(word => word.length > MIN_CORRECTED_LENGTH);
  return text.replace(/\w+/g, word => {
    if (word.length < MIN_CORRECTED_LENGTH || TOPIC_WORDS.has(word) || faqWords.includes(word)) {
      return word;
    }
    // A different first letter usually means a different word: "cooking", "booking".
    return findCorrection(
      word,
      targets.filter(target => target[0] === word[0]),
    );
  });
}

/** Returns true for a question such as "Is it free?" that has no meaning without its context. */
function isFollowUp({ text }: Sentence): boolean {
  return getContentStems(text).length <= (BACK_REFERENCE.test(text) ? 1 : 0);
}

/** Returns each self-contained question in text, or else the whole of text as one query. */
export function extractQueries(text: string, faqWords: string[]): Sentence[] {
  const sentences = splitSentences(text)
    .map(sentence => ({
      ...sentence,
      text: correctSpelling(removeSmallTalk(sentence.text), faqWords),
    }))
    .filter(sentence => sentence.text !== '');
  const questions = sentences.filter(sentence => sentence.isQuestion);
  if (sentences.length <= 1) {
    return sentences;
  }
  if (questions.length > 0 && !questions.some(isFollowUp)) {
    return questions;
  }
  return [
    { text: sentences.map(sentence => sentence.text).join(' '), isQuestion: questions.length > 0 },
  ];
}
