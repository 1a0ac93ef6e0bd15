import { compilePhrases, joinAlternatives } from '../text/patterns';

const GREETING = joinAlternatives(`hi+, hiya, hel+o+, hallo, he+y+a?, howdy, yo, greetings,
  good (?:morning|afternoon|evening|day), ^(?:morning|afternoon|evening),
  how are you(?: doing)?(?: today)?, how is it going, hope you are well`);
const THANKS =
  joinAlternatives(`(?:many )?(?:thanks?|thankyou|thanx|thnx|thnks|thx|tnx|tysm|ty)(?: you)?, cheers, ta,
  (?:much )?appreciated, (?:i )?appreciate (?:it|that)`);
const ADDRESSEE = joinAlternatives(
  'there, all, guys, team, folks, everyone, mate, sir, madam, again',
);
const INTENSIFIER = joinAlternatives(`(?:so|very) much, a (?:lot|million|bunch), in advance, anyway,
  for (?:that|everything|letting me know|(?:all )?(?:your|the) (?:quick )?(?:help|info|information|reply|answer))`);

const GREETING_PHRASE = compilePhrases([`${GREETING}(?: ${ADDRESSEE})?`], 'g');
const THANKS_PHRASE = compilePhrases([`${THANKS}(?: ${INTENSIFIER}| ${ADDRESSEE})*`], 'g');
const POLITE_PHRASE = compilePhrases(
  [
    `please|sorry to bother you|excuse me|(?:just )?(?:a )?quick question`,
    `(?:i was |i am )?(?:just )?wondering(?: if| whether)?`,
    `(?:can|could) you (?:tell me|let me know)(?: if)?|i (?:would like|want|wanted) to know(?: if)?`,
  ],
  'g',
);
const ACKNOWLEDGEMENT = compilePhrases(
  [
    joinAlternatives(`ok, okay, oh, ah, no, yes, great, perfect, brilliant, lovely, awesome, amazing, cool, nice,
      fab, wonderful, excellent, got it, will do, good to know, sounds good, that helps, that is all,
      that is, you have been, (?:very |really |so )?helpful, bye, goodbye, and, x+,
      see you(?: soon| then| later| there| tomorrow| (?:on )?\\w+day)?, have a (?:good|nice|great|lovely) \\w+`),
  ],
  'g',
);

/** Acknowledgements that end an exchange, which need no handoff. A bare "no" is not one. */
const CLOSING_REMARK =
  /^(?:ok|okay|great|perfect|brilliant|lovely|cool|got it|bye|see you)\b(?!.*\bno\b)/;

/** Returns normalizedText without greetings, thanks and polite preambles. */
export function removeSmallTalk(normalizedText: string): string {
  return normalizedText
    .replace(GREETING_PHRASE, '')
    .replace(THANKS_PHRASE, '')
    .replace(POLITE_PHRASE, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns the kind of small talk if normalizedText consists of nothing else. */
export function classifySmallTalk(normalizedText: string): 'greeting' | 'thanks' | undefined {
  if (removeSmallTalk(normalizedText).replace(ACKNOWLEDGEMENT, '').trim() !== '') {
    return undefined;
  }
  if (normalizedText.match(THANKS_PHRASE) || CLOSING_REMARK.test(normalizedText)) {
    return 'thanks';
  }
  return normalizedText.match(GREETING_PHRASE) ? 'greeting' : undefined;
}
