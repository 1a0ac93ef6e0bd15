import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../contracts/durations';
import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../contracts/team/channelIds';
import { getReadMarkersPath, getTeamMediaKey } from '../../contracts/team/models';
import { createSummary } from '../../functions/src/team/channelSummary';
import {
  getTeamChannels,
  getTeamMessages,
  type StoredTeamMessage,
} from '../../functions/src/team/collections';
import type { Shop } from './account';
import { createAdminContext, localDependencies } from './admin';
import { CAFE_CHATS, type SeedChat, type SeedMessage } from './data/teamChats';

async function createMessage(
  shop: Shop,
  channelId: string,
  { author, minutesAgo, text = '', createAttachment }: SeedMessage,
): Promise<StoredTeamMessage> {
  const sentAt = Timestamp.fromMillis(Date.now() - minutesAgo * MINUTE_MS);
  const message = { id: randomUUID(), channelId, authorId: shop[author].id, text, sentAt };
  if (!createAttachment) {
    return { ...message, kind: 'text' };
  }
  const { content, contentType, details } = await createAttachment();
  const mediaKey = getTeamMediaKey(shop.businessId, message);
  await localDependencies.mediaStore.put(mediaKey, { content, contentType });
  return { ...message, ...details, mediaKey, mediaBytes: content.length, contentType };
}

/** Writes past messages together with their summary, so their triggers send no notification. */
export async function seedChat(shop: Shop, chat: SeedChat): Promise<void> {
  const context = createAdminContext(shop.businessId);
  const channelId = chat.pair
    ? getDirectChannelId(shop[chat.pair[0]].id, shop[chat.pair[1]].id)
    : SHOP_CHANNEL_ID;
  const messages = await Promise.all(
    chat.messages.map(message => createMessage(shop, channelId, message)),
  );

  const batch = context.firestore.batch();
  for (const message of messages) {
    batch.set(getTeamMessages(context, channelId).doc(message.id), message);
  }
  const summary = createSummary(messages);
  if (summary) {
    batch.set(getTeamChannels(context).doc(channelId), summary);
  }
  const readUntilMs = messages.at(-1 - chat.unreadCount)?.sentAt.toMillis() ?? 0;
  const readers = chat.pair?.map(key => shop[key]) ?? [shop.owner, shop.manager, ...shop.staff];
  for (const { id } of readers) {
    batch.set(context.firestore.doc(`${getReadMarkersPath(id)}/${channelId}`), { readUntilMs });
  }
  await batch.commit();
}

export async function seedTeam(shop: Shop): Promise<void> {
  await Promise.all(CAFE_CHATS.map(chat => seedChat(shop, chat)));
}
