import { compilePhrases, joinAlternatives, skipWords } from '../text/patterns';
import type { Sentence } from '../text/splitSentences';
import { removeHypothetical } from './complaint';

const RECORD =
  joinAlternatives(`orders?, booking, reservation, appointment, slot, table, parcel, package,
  delivery, refund, deposit, payment, repair, subscription`);
const OWN_RECORD = `(?:my|our)${skipWords(2)}${RECORD}`;
const DAY = joinAlternatives(
  `today, tonight, tomorrow, (?:mon|tues|wednes|thurs|fri|satur|sun)day, \\d\\w*`,
);
const CHANGE = joinAlternatives(
  'cancel, change, move, reschedule, amend, update, confirm, check, add',
);

const OWN_CASE = compilePhrases([
  `(?:order|booking|reference|ref|invoice|ticket|job) (?:number |no )?[a-z]{0,3}\\d{3,}`,
  `^(?:\\w+ ){0,2}(?:where is|when is|when will|what time is|what time will|has|did|is|was)${skipWords(2)}${OWN_RECORD}(?! refundable| guaranteed| covered| tracked| insured| secure)`,
  `${OWN_RECORD} (?:is|was) (?:at|on|for)|(?:i|we) (?:have )?booked (?:for|in|at)`,
  `(?:update on|news on|happened to|happening with) (?:my|our)`,
  `(?:is|are) (?:my|our)${skipWords(3)}(?:ready|done|finished|fixed|confirmed|on (?:it is|the) way)`,
  `${OWN_RECORD}${skipWords(1)}(?:for|on|at|from|this) (?:${DAY}|morning|afternoon|evening)|${OWN_RECORD} ${DAY}|my ${DAY} ${RECORD}`,
  `(?:^|please |can you |could you |(?:need|want|have|like) to )${CHANGE}${skipWords(4)}${OWN_RECORD}`,
  `(?:${CHANGE}|where|when)${skipWords(8)}(?:i|we) (?:just |already |have )?(?:ordered|booked|placed|paid)`,
  `(?:i am|we are) running${skipWords(3)}late|(?:i|we) will be${skipWords(3)}late`,
  `(?:i|we) (?:left|lost|forgot) (?:my|our|a|an)|did i leave`,
  `(?:have|did) you (?:get|got|receive|received|find|found) (?:my|our)`,
]);

/** A statement about a past event or a present difficulty. */
const REPORT = compilePhrases([
  `was(?! wondering| hoping| thinking| just| looking| going| after)|were(?! wondering| hoping| thinking)`,
  `yesterday|last (?:night|week|time|month)|ago`,
  `you (?:said|told|promised|quoted|gave|took|sent|cut|did|left|put|fitted|fixed|made)`,
  joinAlternatives(`says, said, had, took, paid, sold, threw, tried, waited, died, broke, crashed, failed,
    disappeared, scratched, stopped, charged, refused`),
  `(?:has|have|did|would|still) not|can not (?!eat|have|drink|walk|make|come)\\w+|not able|unable|it is been`,
  `^(?:your|the|\\w+ here)(?: \\w+){0,2} (?:is|are)`,
  `(?:i|we) (?:have )?(?:ordered|booked|paid|returned|bought|received)`,
]);

/**
 * Returns true if sentences concern the customer's own order, booking or visit, which a general
 * FAQ cannot answer. A report that only introduces a question does not count.
 */
export function isOwnCase(sentences: readonly Sentence[]): boolean {
  const statedTexts = sentences.map(sentence => removeHypothetical(sentence.text));
  const hasQuestion = sentences.some(sentence => sentence.isQuestion);
  return statedTexts.some(text => OWN_CASE.test(text) || (!hasQuestion && REPORT.test(text)));
}
