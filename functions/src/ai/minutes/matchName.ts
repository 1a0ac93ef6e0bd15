import { splitSearchWords } from '../../../../contracts/search';
import { STOP_WORDS } from './vocabulary';

export interface Member {
  id: string;
  displayName: string;
}

export interface NameMatch {
  /** More than one if members share the name. */
  members: Member[];
  wordCount: number;
}

/** Returns the members' first names, in lowercase and without accents. */
export function getFirstNames(members: Member[]): Set<string | undefined> {
  return new Set(members.map(member => splitSearchWords(member.displayName)[0]));
}

/** Gives the spellings of one name, such as "Jo" and "Joe" or "Sara" and "Sarah", the same key. */
function getSpellingKey(text: string): string {
  return splitSearchWords(text)
    .join('')
    .replace(/ph/g, 'f')
    .replace(/c/g, 'k')
    .replace(/z/g, 's')
    .replace(/(?<=.)h/g, '')
    .replace(/ie$|ey$|y/g, 'i')
    .replace(/([^aeiou])\1/g, '$1')
    .replace(/(?<=[aeiou]n?)e$/, '');
}

/** Ignores vowels too: the engine writes a name that it lacks as similar words, "Kofi" as "coffee". */
function getSoundKey(text: string): string {
  return getSpellingKey(text).replace(/(?<=.)[aeiou]/g, '');
}

function getNameForms({ displayName }: Member): string[] {
  const nameWords = splitSearchWords(displayName);
  return [nameWords.slice(0, 2).join(' '), nameWords[0] ?? ''];
}

function matchWithKey(words: string[], members: Member[], getKey: (text: string) => string) {
  const matches = [2, 1]
    .filter(wordCount => wordCount <= words.length)
    .map(wordCount => {
      const key = getKey(words.slice(-wordCount).join(' '));
      const hasKey = (member: Member) => getNameForms(member).some(form => getKey(form) === key);
      return { wordCount, members: key === '' ? [] : members.filter(hasKey) };
    });
  return matches.find(match => match.members.length > 0);
}

/** Matches a member's first name or full name at the end of `words`. */
export function matchName(words: string[], members: Member[]): NameMatch | undefined {
  return matchWithKey(words, members, getSpellingKey);
}

/** As matchName, and also accepts a similar sound. For a position at which only a name can stand. */
export function matchNameBySound(words: string[], members: Member[]): NameMatch | undefined {
  const isCommonWord = words.slice(-2).every(word => STOP_WORDS.has(word));
  return (
    matchName(words, members) ??
    (isCommonWord ? undefined : matchWithKey(words, members, getSoundKey))
  );
}
