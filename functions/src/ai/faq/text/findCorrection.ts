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

/** Returns the first entry of targets that is at most one edit from word, or else word. */
export function findCorrection(word: string, targets: readonly string[]): string {
  return targets.find(target => isOneEditApart(word, target)) ?? word;
}
