import {
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  MAX_SUMMARY_LENGTH,
} from '../../../../contracts/pocket/minutes/limits';
import type {
  Decision,
  MinutesContent,
  TranscriptLine,
} from '../../../../contracts/pocket/minutes/models';
import { truncateText } from '../../text/truncateText';
import { getWallClock } from '../../timeZone';
import { draftActionPoints } from './draftActionPoints';
import { findDecision } from './findDecision';
import { formatSentence } from './formatSentence';
import type { Member } from './matchName';
import { selectSummaryLines } from './selectSummaryLines';
import { getLineWords, isContentWord } from './vocabulary';

export interface MeetingContext {
  members: Member[];
  bookmarksMs: number[];
  startedAtMs: number;
  timeZone: string;
}

/** Keeps the first of items with equal keys, applies the limits and sorts by position. */
function normalizeItems<Item extends Decision>(items: Item[], getKey: (item: Item) => string) {
  const keys = items.map(getKey);
  return items
    .filter((item, index) => keys.indexOf(getKey(item)) === index)
    .slice(0, MAX_ITEM_COUNT)
    .map(item => ({ ...item, text: truncateText(item.text, MAX_ITEM_LENGTH) }))
    .sort((a, b) => (a.positionMs ?? 0) - (b.positionMs ?? 0));
}

function draftDecisions(lines: TranscriptLine[], members: Member[]): Decision[] {
  return lines.flatMap(line => {
    const words = findDecision(getLineWords(line));
    const id = `decision-${line.startMs}`;
    return words ? [{ id, text: formatSentence(words, members), positionMs: line.startMs }] : [];
  });
}

/** Prefers lines that no item repeats. A very short meeting is summarized by its first statement. */
function draftSummary(lines: TranscriptLine[], items: Decision[], members: Member[]): string {
  const itemPositions = new Set(items.map(item => item.positionMs));
  const allWords = lines.map(getLineWords);
  const otherWords = lines.filter(line => !itemPositions.has(line.startMs)).map(getLineWords);
  const sentences = [
    selectSummaryLines(otherWords, allWords),
    selectSummaryLines(allWords, allWords),
    allWords.filter(words => words.some(isContentWord)).slice(0, 1),
  ].find(selection => selection.length > 0);
  const summary = (sentences ?? []).map(words => `${formatSentence(words, members)}.`).join(' ');
  return truncateText(summary, MAX_SUMMARY_LENGTH);
}

/**
 * Extracts minutes from a transcript, using only words that were said. The summary is empty if and
 * only if the transcript has no content word, as when the engine reads noise as "the".
 */
export function draftMinutes(
  lines: TranscriptLine[],
  { members, bookmarksMs, startedAtMs, timeZone }: MeetingContext,
): Omit<MinutesContent, 'title'> {
  const meetingDate = getWallClock(startedAtMs, timeZone).date;
  const candidates = draftActionPoints(lines, { members, bookmarksMs, meetingDate });
  const actions = normalizeItems(
    // Bookmarked items come first, so that the count limit never drops one.
    candidates
      .toSorted((a, b) => Number(b.isBookmarked) - Number(a.isBookmarked))
      .map(({ action }) => action),
    ({ id, text, ownerId, dueDate }) =>
      id.startsWith('bookmark') ? id : `${text}|${ownerId}|${dueDate}`,
  );
  const decisions = normalizeItems(draftDecisions(lines, members), decision => decision.text);
  return { summary: draftSummary(lines, [...decisions, ...actions], members), decisions, actions };
}
