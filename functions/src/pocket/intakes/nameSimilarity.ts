import { splitSearchWords } from '../../../../contracts/search';

const MIN_SIMILARITY = 0.75;

/** Omits spaces, which OCR often adds or drops. */
export function getCompactName(name: string): string {
  return splitSearchWords(name).join('');
}

function listBigrams(text: string): Set<string> {
  return new Set(
    Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2)),
  );
}

/** Returns the Dice coefficient of the names' character bigrams, from 0 to 1. */
export function getNameSimilarity(firstName: string, secondName: string): number {
  const first = listBigrams(getCompactName(firstName));
  const second = listBigrams(getCompactName(secondName));
  const sharedCount = [...first].filter(bigram => second.has(bigram)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (first.size + second.size);
}

/** Returns the numbers in `name`, which tell one size of a product from another. */
function getSizeKey(name: string): string {
  return (name.match(/\d+([.,]\d+)?/g) ?? []).map(number => number.replace(',', '.')).join(' ');
}

export function isSameName(firstName: string, secondName: string): boolean {
  return (
    getCompactName(firstName) === getCompactName(secondName) &&
    getSizeKey(firstName) === getSizeKey(secondName)
  );
}

/** Returns the candidate of the same size whose name is most like `name`, unless two are equally so. */
export function findSimilarItem<Item extends { name: string }>(
  name: string,
  candidates: readonly Item[],
): Item | undefined {
  const [best, secondBest] = candidates
    .filter(item => getSizeKey(item.name) === getSizeKey(name))
    .map(item => ({ item, similarity: getNameSimilarity(name, item.name) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  return best?.similarity === secondBest?.similarity ? undefined : best?.item;
}
