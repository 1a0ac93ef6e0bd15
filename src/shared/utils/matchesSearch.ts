import { splitSearchWords } from '../../../contracts/search';

/** Returns true if each word of `searchText` is a prefix of a word of `text`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(searchText).every(prefix => words.some(word => word.startsWith(prefix)));
}
