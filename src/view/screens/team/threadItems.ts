import type { NewTeamMessage, TeamMessage } from '../../../../contracts/team/models';
import type { OutboxEntry } from '../../../shared/redux/team/outboxSlice';

export interface ThreadItem {
  message: NewTeamMessage;
  timeMs: number;
  /** Set while the listener has not delivered the message. */
  outboxEntry?: OutboxEntry;
}

/** Returns `messages`, which are newest first, in reading order, followed by the rest of `entries`. */
export function buildThreadItems(messages: TeamMessage[], entries: OutboxEntry[]): ThreadItem[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const newestSentAtMs = messages[0]?.sentAt ?? 0;
  const storedItems = messages.map(message => ({ message, timeMs: message.sentAt })).reverse();
  const outboxItems = entries
    .filter(({ message }) => !storedIds.has(message.id))
    // A sent entry older than the page has already passed through it.
    .filter(entry => entry.state !== 'sent' || entry.sentAtMs > newestSentAtMs)
    .map(outboxEntry => ({
      message: outboxEntry.message,
      // An entry is displayed after the page, so an earlier time would repeat a day separator.
      timeMs: Math.max(outboxEntry.queuedAtMs, newestSentAtMs),
      outboxEntry,
    }));
  return [...storedItems, ...outboxItems];
}

/** The messages that were unread when the thread was opened: those in `(afterMs, untilMs]`. */
export interface UnreadRange {
  afterMs: number;
  untilMs: number;
}

/** `messages` are newest first. Returns undefined if the first unread message may be on an older page. */
export function findFirstUnreadId(
  messages: TeamMessage[],
  hasOlder: boolean,
  userId: string,
  { afterMs, untilMs }: UnreadRange,
): string | undefined {
  if (hasOlder && messages.every(({ sentAt }) => sentAt > afterMs)) {
    return undefined;
  }
  return messages
    .filter(({ authorId, sentAt }) => authorId !== userId && sentAt > afterMs && sentAt <= untilMs)
    .pop()?.id;
}
