import type { Timestamp } from 'firebase-admin/firestore';
import { getDirectMemberIds, SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getMessagePreview } from '../../../contracts/team/messagePreview';
import { MAX_RECENT_MESSAGE_COUNT, type MessageHeader } from '../../../contracts/team/models';
import { truncateText } from '../text/truncateText';
import type { StoredTeamChannel, StoredTeamMessage } from './collections';

const MAX_PREVIEW_LENGTH = 120;

/** Orders as the thread's query does: by `sentAt`, then by id. */
function compareNewestFirst(first: MessageHeader<Timestamp>, second: MessageHeader<Timestamp>) {
  return (
    second.sentAt.seconds - first.sentAt.seconds ||
    second.sentAt.nanoseconds - first.sentAt.nanoseconds ||
    (first.id < second.id ? 1 : -1)
  );
}

/** Returns `channel` with `message` added. The result does not depend on the order of additions. */
function addToSummary(
  channel: StoredTeamChannel | undefined,
  message: StoredTeamMessage,
): StoredTeamChannel {
  const { id, authorId, channelId, sentAt } = message;
  const recentMessages = [...(channel?.recentMessages ?? []), { id, authorId, sentAt }]
    .sort(compareNewestFirst)
    .slice(0, MAX_RECENT_MESSAGE_COUNT);
  return {
    id: channelId,
    kind: channelId === SHOP_CHANNEL_ID ? 'shop' : 'direct',
    memberIds: getDirectMemberIds(channelId),
    recentMessages,
    lastMessagePreview:
      channel && recentMessages[0]?.id !== id
        ? channel.lastMessagePreview
        : truncateText(getMessagePreview(message), MAX_PREVIEW_LENGTH),
  };
}

/** Returns `previous` with `messages` added, or undefined if there is neither. */
export function createSummary(
  messages: StoredTeamMessage[],
  previous?: StoredTeamChannel,
): StoredTeamChannel | undefined {
  return messages.reduce<StoredTeamChannel | undefined>(addToSummary, previous);
}

export function hasMessage(channel: StoredTeamChannel | undefined, messageId: string): boolean {
  return channel?.recentMessages.some(({ id }) => id === messageId) ?? false;
}
