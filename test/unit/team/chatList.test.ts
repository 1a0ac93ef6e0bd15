import type { OutboxEntry } from '../../../src/shared/redux/team/outboxSlice';
import { buildChatList } from '../../../src/view/screens/team/chatList';
import { createChannel, createTextMessage } from '../../support/teamMessages';

const source = { userId: 'ben', channels: [], outboxEntries: [], readMarkers: {} };
const queuedEntry: OutboxEntry = {
  message: createTextMessage('Queued', 0, { channelId: 'ben.jo', authorId: 'ben' }),
  queuedAtMs: 5,
  state: 'pending',
};

it('lists the shop first and then the direct chats, latest first', () => {
  const channels = [
    createChannel(createTextMessage('Older', 2, { channelId: 'ben.jo' })),
    createChannel(createTextMessage('Newer', 3, { channelId: 'ben.priya' })),
    createChannel(createTextMessage('Oldest', 1)),
  ];
  const chatIds = buildChatList({ ...source, channels }).map(chat => chat.id);
  expect(chatIds).toEqual(['shop', 'ben.priya', 'ben.jo']);
});

it("counts colleagues' messages after the read marker", () => {
  const channel = createChannel(
    createTextMessage('Own', 4, { authorId: 'ben' }),
    createTextMessage('Unread', 3),
    createTextMessage('Read', 2),
  );
  const [chat] = buildChatList({ ...source, channels: [channel], readMarkers: { shop: 2 } });
  expect(chat?.unreadCount).toBe(1);
});

it('counts nothing while the read markers are loading', () => {
  const channels = [createChannel(createTextMessage('Hello', 1))];
  expect(buildChatList({ ...source, channels, readMarkers: undefined })[0]?.unreadCount).toBe(0);
});

it('lists a chat whose only message is in the outbox', () => {
  expect(buildChatList({ ...source, outboxEntries: [queuedEntry] })[1]).toMatchObject({
    id: 'ben.jo',
    lastMessage: { preview: 'Queued' },
    unsentState: 'pending',
  });
});

it('previews a reply that is newer than a failed message', () => {
  const channels = [createChannel(createTextMessage('Reply', 6, { channelId: 'ben.jo' }))];
  const failedEntry: OutboxEntry = { ...queuedEntry, state: 'failed', error: { code: 'internal' } };
  expect(buildChatList({ ...source, channels, outboxEntries: [failedEntry] })[1]).toMatchObject({
    lastMessage: { preview: 'Reply' },
    unsentState: 'failed',
  });
});
