import { getContentStems } from '../text/contentStems';
import { createNgramVector, getNgramSimilarity, getStemIdf, type NgramVector } from './termWeights';
import { getDotProduct, type Vector } from './vectors';

/** The features of one message or FAQ question. */
export interface Phrase {
  text: string;
  embedding: Vector;
  stems: string[];
  ngramVector: NgramVector;
}

/** The features of all phrasings of one FAQ or topic. */
export interface Profile {
  centroid: Vector;
  stems: ReadonlySet<string>;
  ngramVectors: NgramVector[];
}

const EMBEDDING_WEIGHT = 0.5;
const NGRAM_WEIGHT = 0.3;
const STEM_OVERLAP_WEIGHT = 0.2;

export function createPhrase(normalizedText: string, embedding: Vector): Phrase {
  const stems = getContentStems(normalizedText);
  return { text: normalizedText, embedding, stems, ngramVector: createNgramVector(stems) };
}

function sumIdf(stems: string[]): number {
  return stems.reduce((sum, stem) => sum + getStemIdf(stem), 0);
}

/** Returns a similarity of about 0 to 1, where 1 means the same wording. */
export function getSimilarity(phrase: Phrase, profile: Profile): number {
  const sharedStems = phrase.stems.filter(stem => profile.stems.has(stem));
  const stemOverlap = sharedStems.length === 0 ? 0 : sumIdf(sharedStems) / sumIdf(phrase.stems);
  const ngramSimilarity = Math.max(
    ...profile.ngramVectors.map(vector => getNgramSimilarity(phrase.ngramVector, vector)),
  );
  return (
    EMBEDDING_WEIGHT * getDotProduct(phrase.embedding, profile.centroid) +
    NGRAM_WEIGHT * ngramSimilarity +
    STEM_OVERLAP_WEIGHT * stemOverlap
  );
}
