import { isContentWord } from './vocabulary';

/** Each pattern captures what was decided. */
const DECISION_PATTERNS = [
  /\b(?:we(?:'ve| have|'re| are)?(?: all)?|it(?:'s| is| was| has been)|everyone(?:'s| has)?|that's) (?:decided|agreed?|settled)(?: then)?(?: on| that| to)?(?: we(?:'ll| will)?)? (.+)/,
  /\b(?:the |our )decision is(?: that| to)?(?: we(?:'ll| will)?)? (.+)/,
  /^(?:agreed|decided|decision)(?: then)?(?: that| to)?(?: we(?:'ll| will)?)? (.+)/,
  /^((?:from now on|going forward) .+)/,
  /^(?:let's|we'll|we will|we(?:'re| are) (?:going to|gonna)) ((?:go with|go for|stick|keep|stop|switch|change|drop|raise|lower|increase|reduce|cut|double|open|close|launch|offer|charge|use|move (?!on\b))\b.+)/,
];

const UNDECIDED_PATTERN =
  /\b(?:if|whether|unless|once|until|have|has|haven't|not|never|do|did|can|should|shall)\s*$/;

/** Returns the words of a decision that the lowercase words of one line announce. */
export function findDecision(words: string[]): string[] | undefined {
  const text = words.join(' ');
  for (const pattern of DECISION_PATTERNS) {
    const match = pattern.exec(text);
    const decisionWords = match?.[1]?.split(' ');
    if (
      decisionWords?.some(isContentWord) &&
      !UNDECIDED_PATTERN.test(text.slice(0, match?.index))
    ) {
      return decisionWords;
    }
  }
  return undefined;
}
