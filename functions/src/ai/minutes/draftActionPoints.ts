import { SECOND_MS } from '../../../../contracts/durations';
import type { ActionPoint, TranscriptLine } from '../../../../contracts/pocket/minutes/models';
import { findDecision } from './findDecision';
import { findDueDate } from './findDueDate';
import { findTask, type Task } from './findTask';
import { formatSentence } from './formatSentence';
import { matchName, type Member, type NameMatch } from './matchName';
import { getLineWords, isContentWord, removeOpeningWords, splitWords } from './vocabulary';

/** People tap "Mark action" while a task is being said, or up to this long afterwards. */
const BOOKMARK_LOOKBACK_MS = 15 * SECOND_MS;
const BOOKMARK_LOOKAHEAD_MS = 5 * SECOND_MS;
/** A name or a date on a line of its own belongs to an adjacent task within this time. */
const FRAGMENT_GAP_MS = 3 * SECOND_MS;
const CLOSING_PATTERN = /(?: (?:please|thanks|thank you|okay|then|as well|for (?:me|us)))+$/;

export interface ActionPointContext {
  members: Member[];
  bookmarksMs: number[];
  /** YYYY-MM-DD in the business's time zone. */
  meetingDate: string;
}

function getOwnerFields(owner: NameMatch | undefined): Pick<ActionPoint, 'ownerId' | 'ownerName'> {
  const [member, ...sameNameMembers] = owner?.members ?? [];
  return sameNameMembers.length > 0
    ? { ownerId: null, ownerName: member?.displayName.split(' ')[0] ?? '' }
    : { ownerId: member?.id ?? null, ownerName: '' };
}

function getAdjacentWords(line: TranscriptLine, other: TranscriptLine | undefined): string[] {
  const gapMs = other && Math.max(other.startMs - line.endMs, line.startMs - other.endMs);
  return other && gapMs !== undefined && gapMs <= FRAGMENT_GAP_MS ? getLineWords(other) : [];
}

function createActionPoint(
  task: Task,
  line: TranscriptLine,
  lines: TranscriptLine[],
  { members, meetingDate }: ActionPointContext,
): ActionPoint {
  const index = lines.indexOf(line);
  const previousWords = getAdjacentWords(line, lines[index - 1]);
  const previousName = matchName(previousWords, members);
  const owner =
    task.owner ?? (previousName?.wordCount === previousWords.length ? previousName : undefined);

  const text = task.words.join(' ').replace(CLOSING_PATTERN, '');
  const ownDueDate = findDueDate(text, meetingDate);
  const dueDate =
    ownDueDate ??
    [removeOpeningWords(task.leadingWords), getAdjacentWords(line, lines[index + 1])]
      .map(words => findDueDate(words.join(' ').replace(CLOSING_PATTERN, ''), meetingDate))
      .find(candidate => candidate?.remainingText === '');
  return {
    id: `action-${line.startMs}`,
    text: formatSentence(splitWords(ownDueDate?.remainingText || text), members),
    positionMs: line.startMs,
    dueDate: dueDate?.date ?? null,
    ...getOwnerFields(owner),
  };
}

/** Returns one action point for each task that was said, and at least one near each bookmark. */
export function draftActionPoints(
  lines: TranscriptLine[],
  context: ActionPointContext,
): { action: ActionPoint; isBookmarked: boolean }[] {
  const tasksByLine = new Map<TranscriptLine, Task>();
  for (const line of lines) {
    const words = getLineWords(line);
    const task = findTask(words, context.members);
    // "We'll open earlier" is a decision. It is a task too only if it names an owner.
    if (task && (task.owner || !findDecision(words))) {
      tasksByLine.set(line, task);
    }
  }

  const bookmarkedLines = new Set<TranscriptLine>();
  const unmatchedBookmarksMs = new Set<number>();
  for (const bookmarkMs of context.bookmarksMs) {
    const earlierLines = lines.filter(
      line => line.startMs <= bookmarkMs && line.endMs >= bookmarkMs - BOOKMARK_LOOKBACK_MS,
    );
    const laterLines = lines.filter(
      line => line.startMs > bookmarkMs && line.startMs <= bookmarkMs + BOOKMARK_LOOKAHEAD_MS,
    );
    const nearbyLines = [...earlierLines.reverse(), ...laterLines].filter(
      line => splitWords(line.text).filter(isContentWord).length >= 2 || tasksByLine.has(line),
    );
    const unmarkedTaskLine = nearbyLines.find(
      line => tasksByLine.has(line) && !bookmarkedLines.has(line),
    );
    const line = unmarkedTaskLine ?? nearbyLines[0];
    if (!line) {
      unmatchedBookmarksMs.add(bookmarkMs);
      continue;
    }
    bookmarkedLines.add(line);
    if (!tasksByLine.has(line)) {
      tasksByLine.set(line, { words: getLineWords(line), leadingWords: [] });
    }
  }

  const spokenActions = [...tasksByLine].map(([line, task]) => ({
    action: createActionPoint(task, line, lines, context),
    isBookmarked: bookmarkedLines.has(line),
  }));
  const markedActions = [...unmatchedBookmarksMs].map(bookmarkMs => ({
    action: {
      id: `bookmark-${bookmarkMs}`,
      text: 'Marked while recording',
      positionMs: Math.max(0, bookmarkMs - BOOKMARK_LOOKBACK_MS),
      dueDate: null,
      ...getOwnerFields(undefined),
    },
    isBookmarked: true,
  }));
  return [...spokenActions, ...markedActions];
}
