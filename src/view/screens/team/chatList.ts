import { SHOP_CHANNEL_ID } from '../../../../contracts/team/channelIds';
import { getMessagePreview } from '../../../../contracts/team/messagePreview';
import type { TeamChannel } from '../../../../contracts/team/models';
import type { OutboxEntry } from '../../../shared/redux/team/outboxSlice';
import type { ReadMarkers } from '../../../shared/redux/team/readMarkersSlice';

export interface Chat {
  /** The channel id. */
  id: string;
  lastMessage?: { authorId: string; preview: string; timeMs: number };
  unreadCount: number;
  /** `failed` takes precedence if the outbox holds both. */
  unsentState?: 'pending' | 'failed';
}

export function countUnreadMessages(
  channel: TeamChannel,
  userId: string,
  readMarkers: ReadMarkers | undefined,
): number {
  if (!readMarkers) {
    return 0;
  }
  const readUntilMs = readMarkers[channel.id] ?? 0;
  return channel.recentMessages.filter(
    ({ authorId, sentAt }) => authorId !== userId && sentAt > readUntilMs,
  ).length;
}

/** The summary lags behind the outbox, so the newer of the two supplies the last message. */
function getLastMessage(
  channel: TeamChannel | undefined,
  entry: OutboxEntry | undefined,
): Chat['lastMessage'] {
  const header = channel?.recentMessages[0];
  if (entry && (!header || entry.state === 'pending' || entry.queuedAtMs > header.sentAt)) {
    const { message, queuedAtMs } = entry;
    return { authorId: message.authorId, preview: getMessagePreview(message), timeMs: queuedAtMs };
  }
  return (
    header && {
      authorId: header.authorId,
      preview: channel.lastMessagePreview,
      timeMs: header.sentAt,
    }
  );
}

interface ChatListSource {
  userId: string;
  channels: TeamChannel[];
  outboxEntries: OutboxEntry[];
  readMarkers: ReadMarkers | undefined;
}

/** Returns the shop's chat, even if it has no message, and then the direct chats, latest first. */
export function buildChatList({
  userId,
  channels,
  outboxEntries,
  readMarkers,
}: ChatListSource): Chat[] {
  function buildChat(channelId: string): Chat {
    const channel = channels.find(({ id }) => id === channelId);
    const entries = outboxEntries.filter(({ message }) => message.channelId === channelId);
    return {
      id: channelId,
      lastMessage: getLastMessage(channel, entries[entries.length - 1]),
      unreadCount: channel ? countUnreadMessages(channel, userId, readMarkers) : 0,
      unsentState: (['failed', 'pending'] as const).find(state =>
        entries.some(entry => entry.state === state),
      ),
    };
  }

  const channelIds = new Set([
    ...channels.map(({ id }) => id),
    ...outboxEntries.map(({ message }) => message.channelId),
  ]);
  const directChats = [...channelIds]
    .filter(channelId => channelId !== SHOP_CHANNEL_ID)
    .map(buildChat)
    .sort((a, b) => (b.lastMessage?.timeMs ?? 0) - (a.lastMessage?.timeMs ?? 0));
  return [buildChat(SHOP_CHANNEL_ID), ...directChats];
}
