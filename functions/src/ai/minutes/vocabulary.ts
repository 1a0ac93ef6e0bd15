import type { TranscriptLine } from '../../../../contracts/pocket/minutes/models';
import { createWordSet } from '../../text/createWordSet';

export const FILLER_WORDS = createWordSet('um umm uh uhm er erm ah hmm mm mhm huh');

/** Words that open a sentence and add nothing to it. */
export const OPENING_WORDS = createWordSet(`
  and so okay ok right well then also now yeah yes oh alright anyway but great good please next
  finally lastly first secondly basically actually`);

/** Words after which a sentence cannot end, so that a pause there is a hesitation. */
export const CONNECTING_WORDS = createWordSet(`
  the a an to of for with by on at in from about and or but if because our your their my is are will
  i'll we'll can could should please i we`);

/** Words that say nothing about the subject of a meeting. */
export const STOP_WORDS = new Set([
  ...OPENING_WORDS,
  ...CONNECTING_WORDS,
  ...createWordSet(`
    you he she it they me him her us them his its this that these those there here what which who
    when where why how was were be been being am have has had do does did done would might must not
    no nor as than too very just really quite some any all more most much many one two up down out
    off over into again still only even i'm i've i'd we're we've you're you've you'll he's she's
    it's that's there's they're what's let's don't doesn't didn't can't won't isn't get got go going
    gonna know think mean like want need say said see thing things something anything kind sort bit
    lot maybe thanks thank everyone everybody morning hello hi sure fine else`),
]);

/** Base forms of verbs that can start a task. */
export const TASK_VERBS = createWordSet(`
  add advertise answer apply arrange ask book bring build buy calculate call cancel change chase
  check clean clear close collect compare complete confirm contact cook cost count cover create deal
  defrost deliver design do double draft draw drop email empty figure file fill find finish fix
  follow get give handle hang hire install interview invite invoice label list lock look mail make
  measure meet message mop move open order organise organize pack paint pay phone pick place plan
  post prep prepare price print pull put reconcile refill refund remind remove renew reorder repair
  replace reply report research restock return review ring run sand schedule send service set share
  ship show sign sort speak start stock submit swap switch take talk taste tell test text throw
  tidy train try type update upload visit wash work write bake`);

/** Returns true if `word` can say something about the subject of a meeting. */
export function isContentWord(word: string): boolean {
  return word.length > 2 && !STOP_WORDS.has(word);
}

/** Returns the lowercase words of a transcript line. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().split(' ').filter(Boolean);
}

export function removeOpeningWords(words: string[]): string[] {
  const index = words.findIndex(
    (word, wordIndex) =>
      !OPENING_WORDS.has(word) ||
      (word === 'next' && /day$|^week|^month/.test(words[wordIndex + 1] ?? '')),
  );
  return index < 0 ? [] : words.slice(index);
}

/** Returns the lowercase words of `line`, without its opening words. */
export function getLineWords(line: TranscriptLine): string[] {
  return removeOpeningWords(splitWords(line.text));
}
