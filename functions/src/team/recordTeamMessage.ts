import type { NotificationContent } from '../../../contracts/notifications/models';
import {
  canAccessChannel,
  SHOP_CHANNEL_ID,
  SHOP_CHANNEL_NAME,
} from '../../../contracts/team/channelIds';
import { getMessagePreview } from '../../../contracts/team/messagePreview';
import { listMembers } from '../account/collections';
import type { BusinessContext } from '../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { addToSummary } from './channelSummary';
import { getTeamChannels, getTeamMessages, type StoredTeamMessage } from './collections';

function createNotification(message: StoredTeamMessage, authorName: string): NotificationContent {
  const { id, authorId, channelId } = message;
  const preview = getMessagePreview(message);
  const isShopChannel = channelId === SHOP_CHANNEL_ID;
  return {
    id: `team_message.${channelId}.${id}`,
    kind: 'team_message',
    title: isShopChannel ? SHOP_CHANNEL_NAME : authorName,
    body: isShopChannel ? `${authorName}: ${preview}` : preview,
    target: { type: 'teamChannel', id: channelId },
    authorId,
  };
}

/**
 * Adds a message that a client has created to its channel's summary and notifies the other members.
 * Its trigger runs at least once and in any order, possibly after the message has been erased.
 */
export async function recordTeamMessage(
  context: BusinessContext,
  channelId: string,
  messageId: string,
): Promise<void> {
  const channelRef = getTeamChannels(context).doc(channelId);
  const members = await listMembers(context);

  await context.firestore.runTransaction(async transaction => {
    const message = (
      await transaction.get(getTeamMessages(context, channelId).doc(messageId))
    ).data();
    const channel = (await transaction.get(channelRef)).data();
    if (!message || channel?.recentMessages.some(({ id }) => id === messageId)) {
      return;
    }
    transaction.set(channelRef, addToSummary(channel, message));

    const author = members.find(({ id }) => id === message.authorId);
    if (author) {
      const recipientIds = members
        .map(({ id }) => id)
        .filter(id => id !== author.id && canAccessChannel(channelId, id));
      const notification = createNotification(message, author.displayName);
      notifyUsers(context, transaction, recipientIds, notification);
    }
  });
}
