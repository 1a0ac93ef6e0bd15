import type { TeamChannel, TeamMessage } from '../../contracts/team/models';
import { getDirectMemberIds, SHOP_CHANNEL_ID } from '../../contracts/team/channelIds';

type TextMessage = Extract<TeamMessage, { kind: 'text' }>;

/** Returns a message by Priya in the shop channel, whose id is also its text. */
export function createTextMessage(
  text: string,
  sentAt: number,
  fields: Partial<TextMessage> = {},
): TextMessage {
  const channelId = SHOP_CHANNEL_ID;
  return { id: text, channelId, authorId: 'priya', kind: 'text', text, sentAt, ...fields };
}

/** Returns the summary of `messages`, which are newest first. */
export function createChannel(...messages: [TeamMessage, ...TeamMessage[]]): TeamChannel {
  const [{ channelId, text }] = messages;
  return {
    id: channelId,
    kind: channelId === SHOP_CHANNEL_ID ? 'shop' : 'direct',
    memberIds: getDirectMemberIds(channelId),
    recentMessages: messages.map(({ id, authorId, sentAt }) => ({ id, authorId, sentAt })),
    lastMessagePreview: text,
  };
}
