import type { Tone } from '../tokens';

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 65_521;
const nameTones: readonly Tone[] = ['teal', 'info', 'error', 'warning', 'success', 'ai'];

/** Returns the same tone for the same name on every screen. */
export function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce(
    (previousHash, character) =>
      (previousHash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return nameTones[hash % nameTones.length] ?? 'info';
}

/** Returns the first letters of the first and last word, or '' if name has no letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
