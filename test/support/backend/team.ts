import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../../contracts/durations';
import { getTeamMediaKey } from '../../../contracts/team/models';
import { getTimestamp } from '../../../functions/src/database/documents';
import {
  getTeamChannels,
  getTeamMessages,
  type StoredTeamMessage,
} from '../../../functions/src/team/collections';
import { recordTeamMessage } from '../../../functions/src/team/recordTeamMessage';
import { uploadFile } from './media';
import type { TestMember, TestShop } from './testShop';

export const PHOTO_CONTENT = Buffer.from('photo bytes');
export const PHOTO_MEDIA = {
  kind: 'photo',
  contentType: 'image/jpeg',
  mediaBytes: PHOTO_CONTENT.length,
} as const;

/** Returns a text message that is one second later than the previous one. */
function buildMessage(shop: TestShop, author: TestMember, channelId: string, text: string) {
  shop.clock.setTimeMs(shop.clock.getTimeMs() + SECOND_MS);
  const sentAt = getTimestamp(shop.clock);
  return { id: randomUUID(), channelId, authorId: author.id, kind: 'text', text, sentAt } as const;
}

async function storeMessage(shop: TestShop, message: StoredTeamMessage) {
  await getTeamMessages(shop.context, message.channelId).doc(message.id).create(message);
  return { channelId: message.channelId, messageId: message.id };
}

export type MessageIds = Awaited<ReturnType<typeof storeMessage>>;

/** Stores a message as a client does. Its trigger does not run. */
export function createText(shop: TestShop, author: TestMember, channelId: string, text: string) {
  return storeMessage(shop, buildMessage(shop, author, channelId, text));
}

/** Uploads a photo and stores its message as a client does. Its trigger does not run. */
export async function createPhoto(shop: TestShop, author: TestMember, channelId: string) {
  const message = buildMessage(shop, author, channelId, '');
  const upload = { channelId, messageId: message.id, media: PHOTO_MEDIA };
  await uploadFile(await shop.callAction(author, 'createTeamMediaUpload', upload), PHOTO_CONTENT);
  const mediaKey = getTeamMediaKey(shop.businessId, message);
  return storeMessage(shop, { ...message, ...PHOTO_MEDIA, mediaKey, width: 4, height: 3 });
}

/** Runs the trigger of each message in the given order, and then the jobs that they enqueue. */
export async function runTriggers(shop: TestShop, ...messages: MessageIds[]): Promise<void> {
  for (const { channelId, messageId } of messages) {
    await recordTeamMessage(shop.context, channelId, messageId);
  }
  await shop.runDueJobs();
}

export async function getChannel(shop: TestShop, channelId: string) {
  return (await getTeamChannels(shop.context).doc(channelId).get()).data();
}
