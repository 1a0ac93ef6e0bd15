import { isContentWord } from './vocabulary';

const MIN_CONTENT_WORD_COUNT = 3;
const MIN_SENTENCE_COUNT = 3;
const MAX_SENTENCE_COUNT = 8;
const LINES_PER_SENTENCE = 60;
const QUESTION_PATTERN = /^(?:what|who|when|where|why|how|is|are|do|does|did|can|could|shall|any)$/;

function getTerms(words: string[]): string[] {
  return [...new Set(words.filter(isContentWord).map(word => word.replace(/(?:ing|ed|s)$/, '')))];
}

/**
 * Selects the `candidates` that best cover the terms which recur in `lines`, in their own order.
 * A term counts once only, so each further line adds a subject. A line is a list of lowercase words.
 */
export function selectSummaryLines(candidates: string[][], lines: string[][]): string[][] {
  const lineCounts = new Map<string, number>();
  for (const term of lines.flatMap(getTerms)) {
    lineCounts.set(term, (lineCounts.get(term) ?? 0) + 1);
  }
  const getScore = ({ terms, words }: { terms: string[]; words: string[] }) =>
    terms.reduce((sum, term) => sum + Math.log1p(lineCounts.get(term) ?? 0), 0) /
    Math.sqrt(words.length);

  const statements = candidates
    .map(words => ({ words, terms: getTerms(words) }))
    .filter(
      ({ words, terms }) =>
        terms.length >= MIN_CONTENT_WORD_COUNT && !QUESTION_PATTERN.test(words[0] ?? ''),
    );
  const sentenceCount = Math.min(
    MAX_SENTENCE_COUNT,
    MIN_SENTENCE_COUNT + Math.floor(lines.length / LINES_PER_SENTENCE),
  );
  const selected = new Set<string[]>();
  while (selected.size < sentenceCount) {
    const best = statements.toSorted((a, b) => getScore(b) - getScore(a))[0];
    if (!best || getScore(best) === 0) {
      break;
    }
    selected.add(best.words);
    best.terms.forEach(term => lineCounts.delete(term));
  }
  return candidates.filter(words => selected.has(words));
}
