import { GrpcStatus, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { NotificationContent } from '../../../contracts/notifications/models';
import {
  canAccessChannel,
  SHOP_CHANNEL_ID,
  SHOP_CHANNEL_NAME,
} from '../../../contracts/team/channelIds';
import { getMessagePreview } from '../../../contracts/team/messagePreview';
import { MAX_RECENT_MESSAGE_COUNT } from '../../../contracts/team/models';
import { listMembers, type StoredUser } from '../account/collections';
import type { BusinessContext } from '../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { createSummary, hasMessage } from './channelSummary';
import {
  getTeamChannels,
  getTeamMessages,
  type StoredTeamChannel,
  type StoredTeamMessage,
} from './collections';

/** The errors of a write whose document has been created or changed since it was read. */
const CONFLICT_STATUSES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];
/** After this many conflicts the trigger fails, and is delivered again later. */
const MAX_ATTEMPT_COUNT = 20;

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

/** Returns the ids of the messages that are newer than the channel's summary, as many as it can hold. */
async function listNewerIds(
  context: BusinessContext,
  channelId: string,
  channel: StoredTeamChannel | undefined,
): Promise<string[]> {
  const { docs } = await getTeamMessages(context, channelId)
    .where('sentAt', '>', channel?.recentMessages[0]?.sentAt ?? Timestamp.fromMillis(0))
    .orderBy('sentAt', 'desc')
    .limit(MAX_RECENT_MESSAGE_COUNT)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

function notifyChannel(
  context: BusinessContext,
  transaction: Transaction,
  members: StoredUser[],
  message: StoredTeamMessage,
): void {
  const author = members.find(({ id }) => id === message.authorId);
  if (author) {
    const recipientIds = members
      .map(({ id }) => id)
      .filter(id => id !== author.id && canAccessChannel(message.channelId, id));
    notifyUsers(
      context,
      transaction,
      recipientIds,
      createNotification(message, author.displayName),
    );
  }
}

/**
 * Records `messageId` together with the channel's other new messages, so that a burst needs few
 * writes. The summary is read without a lock, for which the triggers of a burst would time out.
 * Rejects with one of CONFLICT_STATUSES if it has changed since.
 */
async function recordNewMessages(
  context: BusinessContext,
  channelId: string,
  messageId: string,
): Promise<void> {
  const channelRef = getTeamChannels(context).doc(channelId);
  const [channelSnapshot, members] = await Promise.all([channelRef.get(), listMembers(context)]);
  const channel = channelSnapshot.data();
  if (hasMessage(channel, messageId)) {
    return;
  }
  const messageIds = new Set([messageId, ...(await listNewerIds(context, channelId, channel))]);
  const messageRefs = [...messageIds].map(id => getTeamMessages(context, channelId).doc(id));

  await context.firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...messageRefs);
    const messages = snapshots.flatMap(snapshot => snapshot.data() ?? []);
    messages.forEach(message => notifyChannel(context, transaction, members, message));

    const summary = createSummary(messages, channel);
    // A message that is older than every entry of a full summary does not change it.
    if (!summary || !messages.some(({ id }) => hasMessage(summary, id))) {
      return;
    }
    if (channel) {
      transaction.update(
        channelRef,
        { ...summary },
        { lastUpdateTime: channelSnapshot.updateTime },
      );
    } else {
      transaction.create(channelRef, summary);
    }
  });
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
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await recordNewMessages(context, channelId, messageId);
    } catch (error) {
      const isConflict = CONFLICT_STATUSES.includes((error as { code: GrpcStatus }).code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
