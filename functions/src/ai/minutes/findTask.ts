import { matchName, matchNameBySound, type Member, type NameMatch } from './matchName';
import { isContentWord, removeOpeningWords, TASK_VERBS } from './vocabulary';

export interface Task {
  /** From the task's verb to the end of the line. */
  words: string[];
  /** The words before the task's subject, which can hold its date. */
  leadingWords: string[];
  owner?: NameMatch;
}

/**
 * Phrases that precede a task's verb, by how they name its owner.
 * `addressed`: a name may precede it. `subject`: a name must precede it.
 * `object`: a name follows it, then "to". `none`: the engine cannot tell who is speaking.
 */
const CUE_PATTERNS = [
  {
    owner: 'addressed',
    pattern: /\b(?:(?:can|could|would|will) you|you(?:'ll| will| need to| should)|please)$/,
  },
  {
    owner: 'object',
    pattern: /\b(?:ask|asked|get|need|want|like|tell|remind|for) \S+(?: \S+)? to$/,
  },
  {
    owner: 'subject',
    pattern:
      /\b(?:will|can|should|must|(?:(?:is )?going|needs|has|is|agreed|offered) to|is gonna)$/,
  },
  {
    owner: 'none',
    pattern:
      /\b(?:i'll|i will|i(?:'m| am) (?:going to|gonna)|i can|let me|(?:i|we)(?: still| also| really)? (?:(?:need|have) to|must)|(?:someone|somebody) (?:needs to|has to|should)|can (?:someone|somebody)|(?:don't forget|remember|make sure) to|action (?:point|item)(?: is)?(?: to)?)$/,
  },
] as const;

const MODIFIER_PATTERN = /^(?:please|also|just|then|quickly|definitely|maybe)$/;
const NEGATION_PATTERN = /\b(?:don't|do not|not|never|if|whether|unless|did|didn't)(?: \S+){0,2}$/;
/** Phrases that manage the conversation and leave nothing to do afterwards. */
const CONVERSATIONAL_PATTERN =
  /^(?:tell (?:me|us|you)|give (?:me|us|you) an? (?:second|minute|moment|sec|update|example)|(?:start|finish) (?:by|with|there)|move on|take a (?:seat|break)|get started|speak up|talk (?:us|you) through|show (?:me|us|you))\b/;

function matchCue(prefixWords: string[], members: Member[]): Omit<Task, 'words'> | undefined {
  const prefix = prefixWords.join(' ');
  for (const { owner: ownerKind, pattern } of CUE_PATTERNS) {
    const cue = pattern.exec(prefix);
    if (!cue) {
      continue;
    }
    const before = prefix.slice(0, cue.index).split(' ').filter(Boolean);
    const owner = {
      addressed: () => matchNameBySound(before, members),
      object: () => matchName(prefixWords.slice(0, -1), members),
      subject: () => matchName(before, members),
      none: () => undefined,
    }[ownerKind]();
    const isOwnerRequired = ownerKind === 'subject' || ownerKind === 'object';
    if ((owner || !isOwnerRequired) && !NEGATION_PATTERN.test(before.join(' '))) {
      const nameWordCount = ownerKind === 'object' ? 0 : (owner?.wordCount ?? 0);
      return { owner, leadingWords: before.slice(0, before.length - nameWordCount) };
    }
  }
  // "Ben to ring the dairy" names its owner with no other cue.
  const nameWords = removeOpeningWords(prefixWords.slice(0, -1));
  const owner = prefixWords.at(-1) === 'to' ? matchName(nameWords, members) : undefined;
  return owner?.wordCount === nameWords.length ? { owner, leadingWords: [] } : undefined;
}

function hasSubstance(taskWords: string[]): boolean {
  return (
    taskWords.slice(1).some(isContentWord) && !CONVERSATIONAL_PATTERN.test(taskWords.join(' '))
  );
}

/** Finds a request, an assignment or a commitment in the lowercase words of one line. */
export function findTask(words: string[], members: Member[]): Task | undefined {
  for (const [verbIndex, word] of words.entries()) {
    const taskWords = words.slice(verbIndex);
    if (!TASK_VERBS.has(word) || !hasSubstance(taskWords)) {
      continue;
    }
    const prefixWords = words.slice(0, verbIndex);
    const cueEndIndex = prefixWords.findLastIndex(text => !MODIFIER_PATTERN.test(text)) + 1;
    const cue =
      matchCue(prefixWords.slice(0, cueEndIndex), members) ?? matchCue(prefixWords, members);
    if (cue) {
      return { ...cue, words: taskWords };
    }
  }
  return undefined;
}
