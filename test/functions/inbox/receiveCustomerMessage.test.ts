import { HOUR_MS } from '../../../contracts/durations';
import { CHANNELS } from '../../../contracts/inbox/models';
import {
  buildCustomerMessage,
  conversationId,
  listMessages,
  readConversation,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

it.each(CHANNELS)('starts a conversation on the %s channel', async channel => {
  await sendCustomerMessage(shop, { channel, text: 'Hello' });

  expect(await readConversation(shop)).toMatchObject({
    channel,
    status: 'ai',
    assigneeId: null,
    unreadCount: 1,
    lastMessagePreview: 'Hello',
  });
});

it("indexes the customer's name for search", async () => {
  await sendCustomerMessage(shop, { customerName: 'Zoë Clark' });

  expect((await readConversation(shop)).searchTokens).toEqual(
    expect.arrayContaining(['zoe', 'cla']),
  );
});

it('keeps the order of messages that arrive in the same millisecond', async () => {
  await sendCustomerMessage(shop, { messageId: 'b' });
  await sendCustomerMessage(shop, { messageId: 'a' });

  expect(await listMessages(shop, 'customer')).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

it('counts each of several concurrent messages', async () => {
  await Promise.all([1, 2, 3].map(() => sendCustomerMessage(shop)));

  expect((await readConversation(shop)).unreadCount).toBe(3);
});

it('stores a messageId once when it arrives in two events', async () => {
  await sendCustomerMessage(shop, { messageId: 'message-1', text: 'First' });

  await sendCustomerMessage(shop, { messageId: 'message-1', text: 'Second' });

  expect(await listMessages(shop, 'customer')).toMatchObject([{ text: 'First' }]);
});

it('reopens a closed conversation to the AI', async () => {
  await startAssignedConversation(shop, shop.staff);
  await shop.callAction(shop.staff, 'closeConversation', { conversationId });

  await sendCustomerMessage(shop);
  await shop.runDueJobs();

  expect(await readConversation(shop)).toMatchObject({ status: 'ai', assigneeId: null });
});

it('has the AI answer the message that reopens a conversation', async () => {
  await startAssignedConversation(shop, shop.staff);
  await shop.callAction(shop.staff, 'closeConversation', { conversationId });

  await sendCustomerMessage(shop);
  await shop.runDueJobs();

  expect(await listMessages(shop, 'ai')).toHaveLength(1);
});

it('notifies only the assignee of an assigned conversation', async () => {
  await startAssignedConversation(shop, shop.staff);

  await sendCustomerMessage(shop, { text: 'Still there?' });
  await shop.runDueJobs();

  expect(shop.pushGateway.sentPushes).toMatchObject([
    { userId: shop.staff.id, kind: 'customer_reply', body: 'Still there?' },
  ]);
});

it('treats a sentAt in the future as now', async () => {
  const nowMs = shop.clock.getTimeMs();

  await sendCustomerMessage(shop, { sentAt: new Date(nowMs + HOUR_MS).toISOString() });

  expect((await readConversation(shop)).lastCustomerMessageAt?.toMillis()).toBe(nowMs);
});

it('does not shorten the reply window for a late message', async () => {
  const nowMs = shop.clock.getTimeMs();
  await sendCustomerMessage(shop);

  await sendCustomerMessage(shop, { sentAt: new Date(nowMs - HOUR_MS).toISOString() });

  expect((await readConversation(shop)).lastCustomerMessageAt?.toMillis()).toBe(nowMs);
});

it.each([
  ['blank', ' '],
  ['over 4000 characters', 'a'.repeat(4001)],
])('answers 400 when the text is %s', async (_description, text) => {
  const response = await shop.callPlatform(
    'customer_message.create',
    buildCustomerMessage({ text }),
  );

  expect(response).toMatchObject({ status: 400, body: { error: { issues: [{ path: 'text' }] } } });
});
