import { matchName, matchNameBySound, type Member, type NameMatch } from './matchName';
import { isContentWord, removeOpeningWords, splitWords, TASK_VERBS } from './vocabulary';

export interface Task {
  /** From the task's verb to the end of the line. */
  words: string[];
  /** The words before the task's subject, which can hold its date. */
  leadingWords: string[];
  owner?: NameMatch;
}

type Assignment = Omit<Task, 'words'>;

// Each of these four patterns matches the words just before a task's verb.
const REQUEST_PATTERN =
  /\b(?:(?:can|could|would|will) you|you(?:'ll| will| need to| should)|please)$/;
const DELEGATION_PATTERN = /\b(?:ask|asked|get|need|want|like|tell|remind|for) \S+(?: \S+)? to$/;
const SUBJECT_PATTERN =
  /\b(?:will|can|should|must|(?:(?:is |are )?going|needs|has|is|agreed|offered) to|is gonna)$/;
/** The engine cannot tell who is speaking, so these tasks have no owner. */
const UNOWNED_PATTERN = new RegExp(
  `\\b(?:${[
    "(?:i|we|he|she)(?:'ll| will)",
    "(?:i'm|i am|we're|we are) (?:going to|gonna)",
    'i can',
    '(?:i|we)(?: still| also| really)? (?:need to|have to|must)',
    '(?:someone|somebody) (?:needs to|has to|should)',
    'can (?:someone|somebody)',
    "(?:don't forget|remember|make sure) to",
    'action (?:point|item)(?: is)?(?: to)?',
  ].join('|')})$`,
);

/** One word that is neither a plural nor a pronoun for a thing. */
const UNKNOWN_SUBJECT_PATTERN =
  /^(?!it |that |there |which |what |who |they |nobody )\S*[^s ] (?:will|is going to|needs to)$/;

const MODIFIER_PATTERN = /^(?:please|also|just|then|quickly|definitely|maybe)$/;
const NEGATION_PATTERN = /\b(?:don't|do not|not|never|if|whether|unless|did|didn't)(?: \S+){0,2}$/;
/** Phrases that manage the conversation and leave nothing to do afterwards. */
const CONVERSATIONAL_PATTERN =
  /^(?:tell (?:me|us|you)|give (?:me|us|you) an? (?:second|minute|moment|sec|update|example)|(?:start|finish) (?:by|with|there)|move on|take a (?:seat|break)|get started|speak up|talk (?:us|you) through|show (?:me|us|you))\b/;

/** Returns the words before `pattern`, unless it is absent or they negate it. */
function getWordsBefore(pattern: RegExp, words: string[]): string[] | undefined {
  const text = words.join(' ');
  const match = pattern.exec(text);
  const before = match && text.slice(0, match.index).trim();
  return before === null || NEGATION_PATTERN.test(before) ? undefined : splitWords(before);
}

function createAssignment(before: string[], owner: NameMatch | undefined): Assignment {
  return { owner, leadingWords: before.slice(0, before.length - (owner?.wordCount ?? 0)) };
}

/** "Ben, can you…". The engine often inserts one stray word after the name. */
function matchRequest(words: string[], members: Member[]): Assignment | undefined {
  const before = getWordsBefore(REQUEST_PATTERN, words);
  return (
    before &&
    createAssignment(
      before,
      matchNameBySound(before, members) ?? matchName(before.slice(0, -1), members),
    )
  );
}

/** "Ask Ben to…". */
function matchDelegation(words: string[], members: Member[]): Assignment | undefined {
  const leadingWords = getWordsBefore(DELEGATION_PATTERN, words);
  const owner = leadingWords && matchName(words.slice(0, -1), members);
  return owner && { owner, leadingWords };
}

/** "Ben will…", or "Ben and Jo will…", which goes to the first of them. */
function matchSubject(words: string[], members: Member[]): Assignment | undefined {
  const before = getWordsBefore(SUBJECT_PATTERN, words) ?? [];
  const firstOwner = before.at(-2) === 'and' ? matchName(before.slice(0, -2), members) : undefined;
  const owner = firstOwner ?? matchName(before, members);
  return owner && createAssignment(before, owner);
}

/** "Ben to…", at the start of a line. */
function matchShorthand(words: string[], members: Member[]): Assignment | undefined {
  const nameWords = removeOpeningWords(words.slice(0, -1));
  const owner = words.at(-1) === 'to' ? matchName(nameWords, members) : undefined;
  return owner?.wordCount === nameWords.length ? { owner, leadingWords: [] } : undefined;
}

/** "I'll…", "Someone needs to…", or a line that opens like "Ben will…" with a name that matches no member. */
function matchUnowned(words: string[]): Assignment | undefined {
  const leadingWords =
    getWordsBefore(UNOWNED_PATTERN, words) ??
    (UNKNOWN_SUBJECT_PATTERN.test(removeOpeningWords(words).join(' ')) ? [] : undefined);
  return leadingWords && { leadingWords };
}

function matchAssignment(words: string[], members: Member[]): Assignment | undefined {
  return [matchRequest, matchDelegation, matchSubject, matchShorthand, matchUnowned]
    .map(match => match(words, members))
    .find(assignment => assignment !== undefined);
}

function hasTaskContent(taskWords: string[]): boolean {
  return (
    taskWords.slice(1).some(isContentWord) && !CONVERSATIONAL_PATTERN.test(taskWords.join(' '))
  );
}

function matchTaskAt(words: string[], verbIndex: number, members: Member[]): Task | undefined {
  const taskWords = words.slice(verbIndex);
  if (!TASK_VERBS.has(taskWords[0] ?? '') || !hasTaskContent(taskWords)) {
    return undefined;
  }
  const prefixWords = words.slice(0, verbIndex);
  const cueEndIndex = prefixWords.findLastIndex(word => !MODIFIER_PATTERN.test(word)) + 1;
  const assignment =
    matchAssignment(prefixWords.slice(0, cueEndIndex), members) ??
    matchAssignment(prefixWords, members);
  return assignment && { ...assignment, words: taskWords };
}

/** Finds a request, an assignment or a commitment in one line's lowercase words. One with an owner wins. */
export function findTask(words: string[], members: Member[]): Task | undefined {
  const tasks = words.flatMap((_, verbIndex) => matchTaskAt(words, verbIndex, members) ?? []);
  return tasks.find(task => task.owner) ?? tasks[0];
}
