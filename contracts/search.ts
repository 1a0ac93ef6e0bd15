const MAX_TOKEN_LENGTH = 20;

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Splits text into lowercase words without accents or apostrophes. */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(word => word !== '')
    .map(word => Array.from(word).slice(0, MAX_TOKEN_LENGTH).join(''));
}

/** Returns every prefix of every word, for an `array-contains` query. */
export function createPrefixTokens(words: readonly string[]): string[] {
  const prefixes = words.flatMap(word =>
    Array.from(word, (_, index) =>
      Array.from(word)
        .slice(0, index + 1)
        .join(''),
    ),
  );
  return [...new Set(prefixes)];
}

/** Firestore allows one `array-contains` filter, so a query uses the longest word. */
export function getLongestWord(words: readonly string[]): string {
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');
}
