import { getContentStems } from '../text/contentStems';
import { normalizeText } from '../text/normalizeText';
import { ALL_TOPICS } from '../topics/allTopics';

/** Unit-length TF-IDF weights by character n-gram. */
export type NgramVector = ReadonlyMap<string, number>;

const NGRAM_LENGTHS = [3, 4];

function getNgrams(stem: string): string[] {
  const padded = ` ${stem} `;
  return NGRAM_LENGTHS.flatMap(ngramLength =>
    Array.from({ length: padded.length - ngramLength + 1 }, (_, index) =>
      padded.slice(index, index + ngramLength),
    ),
  );
}

/** Returns a function that gives a term's inverse document frequency in documents. */
function createIdf(documents: string[][]): (term: string) => number {
  const documentCounts = new Map<string, number>();
  for (const term of documents.flatMap(terms => [...new Set(terms)])) {
    documentCounts.set(term, (documentCounts.get(term) ?? 0) + 1);
  }
  return term => Math.log((documents.length + 1) / ((documentCounts.get(term) ?? 0) + 1));
}

// The topics are the corpus, not the shop's FAQs, so that scores have one scale in every shop.
const topicStems = ALL_TOPICS.map(topic =>
  getContentStems(normalizeText([topic.keywords, ...topic.examples].join(' '))),
);
const getNgramIdf = createIdf(topicStems.map(stems => stems.flatMap(getNgrams)));

export const getStemIdf = createIdf(topicStems);

export function createNgramVector(stems: readonly string[]): NgramVector {
  const ngrams = [...new Set(stems.flatMap(getNgrams))];
  const length = Math.hypot(...ngrams.map(getNgramIdf));
  return new Map(ngrams.map(ngram => [ngram, getNgramIdf(ngram) / length]));
}

export function getNgramSimilarity(left: NgramVector, right: NgramVector): number {
  let sum = 0;
  for (const [ngram, weight] of left) {
    sum += weight * (right.get(ngram) ?? 0);
  }
  return sum;
}
