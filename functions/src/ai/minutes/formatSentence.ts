import { getFirstNames, type Member } from './matchName';
import { STOP_WORDS, TASK_VERBS } from './vocabulary';

/** "may" is absent, because it is usually the verb. */
const PROPER_WORD_PATTERN =
  /^(?:i|i'\w+|(?:mon|tues|wednes|thurs|fri|satur|sun)day(?:s|'s)?|january|february|march|april|june|july|august|september|october|november|december|christmas|easter)$/;

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins lowercase words, capitalizing the first, members' names, weekdays and months. */
export function formatSentence(words: string[], members: Member[]): string {
  const firstNames = getFirstNames(members);
  const isName = (word: string) =>
    firstNames.has(word) && !STOP_WORDS.has(word) && !TASK_VERBS.has(word);
  return capitalizeFirstLetter(
    words
      .map(word =>
        isName(word) || PROPER_WORD_PATTERN.test(word) ? capitalizeFirstLetter(word) : word,
      )
      .join(' '),
  );
}
