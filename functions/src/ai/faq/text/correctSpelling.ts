/** Returns true if one insertion, deletion, substitution or transposition turns word into target. */
function isOneEditApart(word: string, target: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === target[index]) {
    index += 1;
  }
  const wordRest = word.slice(index + 1);
  const targetRest = target.slice(index + 1);
  const isTransposition =
    word[index] === target[index + 1] &&
    word[index + 1] === target[index] &&
    wordRest.slice(1) === targetRest.slice(1);
  return (
    isTransposition ||
    wordRest === targetRest ||
    wordRest === target.slice(index) ||
    word.slice(index) === targetRest
  );
}

/**
 * Replaces each word of normalizedText that is one edit from an entry of targets by that entry.
 * Words in knownWords, and words of fewer than minLength characters, are kept.
 */
export function correctSpelling(
  normalizedText: string,
  targets: readonly string[],
  knownWords: ReadonlySet<string>,
  minLength: number,
): string {
  return normalizedText
    .split(' ')
    .map(word =>
      word.length < minLength || knownWords.has(word)
        ? word
        : (targets.find(target => isOneEditApart(word, target)) ?? word),
    )
    .join(' ');
}
