import { SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getTeamMessagesPath, type TeamMessage } from '../../../contracts/team/models';
import { business, staff } from './members';
import { createTestApp, pressControl, type TestApp } from './testApp';

export const SHOP_MESSAGES_PATH = getTeamMessagesPath(business.id, SHOP_CHANNEL_ID);

export function createTeamApp(): TestApp {
  const app = createTestApp();
  app.backend.handleAction('createTeamMediaUpload', () => ({
    url: 'https://media.example/upload',
    headers: {},
  }));
  app.backend.handleAction('getTeamMediaUrl', () => ({ url: 'https://media.example/download' }));
  return app;
}

export async function openShopChat(): Promise<void> {
  await pressControl(/^Team/, 'tab');
  await pressControl(/Whole shop/);
}

/** Launches the app as the staff member and opens the shop's chat, which has `messages`. */
export async function launchInShopChat(...messages: TeamMessage[]): Promise<TestApp> {
  const app = createTeamApp();
  app.backend.putDocuments(SHOP_MESSAGES_PATH, ...messages);
  await app.launchAppAs(staff);
  await openShopChat();
  return app;
}

export async function attachFile(): Promise<void> {
  await pressControl('Attach');
  await pressControl('Choose a file');
}

/** Returns the messages that the fake server has, oldest first. */
export function listStoredMessages(
  { backend }: Pick<TestApp, 'backend'>,
  channelId = SHOP_CHANNEL_ID,
): TeamMessage[] {
  const path = getTeamMessagesPath(business.id, channelId);
  return backend.listDocuments<TeamMessage>({ path, orderBy: [['sentAt', 'asc']] });
}
