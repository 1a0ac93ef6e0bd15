import { MINUTE_MS } from '../../../contracts/durations';
import { REPLY_WINDOW_MS } from '../../../contracts/inbox/replyWindow';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  conversationId,
  listMessages,
  readConversation,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

jest.mock('firebase-functions/logger');

const messageId = 'reply-1';
const reply = { conversationId, messageId, text: 'On our way.' };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await startAssignedConversation(shop, shop.staff, { channel: 'messaging' });
});

async function failDeliveryAttempts(attemptCount: number) {
  shop.platformGateway.isFailing = true;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await shop.runDueJobs();
    shop.clock.advanceTime(MINUTE_MS);
  }
  shop.platformGateway.isFailing = false;
}

it('sends the reply to the platform', async () => {
  shop.clock.setTimeMs(Date.parse('2026-03-10T12:05:00Z'));

  await shop.callAction(shop.staff, 'sendReply', reply);
  await shop.runDueJobs();

  expect(shop.platformGateway.sentEvents).toEqual([
    {
      id: expect.any(String),
      type: 'message.created',
      businessId: shop.businessId,
      data: {
        ...reply,
        channel: 'messaging',
        customerHandle: 'zoe@example.com',
        sender: 'staff',
        staffId: shop.staff.id,
        sentAt: '2026-03-10T12:05:00.000Z',
      },
    },
  ]);
});

it('marks a delivered reply as sent', async () => {
  await shop.callAction(shop.staff, 'sendReply', reply);
  await shop.runDueJobs();

  expect(await listMessages(shop, 'staff')).toMatchObject([{ deliveryState: 'sent' }]);
});

it('delivers a reply whose first attempt failed before a later reply', async () => {
  await shop.callAction(shop.staff, 'sendReply', reply);
  shop.platformGateway.isFailing = true;
  await shop.runDueJobs();
  shop.platformGateway.isFailing = false;

  await shop.callAction(shop.staff, 'sendReply', { ...reply, messageId: 'later-reply' });
  await shop.runDueJobs();

  expect(shop.platformGateway.sentEvents).toMatchObject([
    { data: { messageId } },
    { data: { messageId: 'later-reply' } },
  ]);
});

it.each([
  [2, 'pending'],
  [3, 'failed'],
])('after %i failed attempts shows the reply as %s', async (attemptCount, deliveryState) => {
  await shop.callAction(shop.staff, 'sendReply', reply);

  await failDeliveryAttempts(attemptCount);

  expect(await listMessages(shop, 'staff')).toMatchObject([{ deliveryState }]);
});

it("sets needs_person when the AI's reply cannot be delivered", async () => {
  await shop.callAction(shop.staff, 'handBackConversation', { conversationId });
  await sendCustomerMessage(shop);

  await failDeliveryAttempts(3);

  expect((await readConversation(shop)).status).toBe('needs_person');
});

describe('retryReplyDelivery', () => {
  const input = { conversationId, messageId };

  beforeEach(async () => {
    await shop.callAction(shop.staff, 'sendReply', reply);
    await failDeliveryAttempts(3);
  });

  it('delivers the failed reply with the same message id', async () => {
    await shop.callAction(shop.staff, 'retryReplyDelivery', input);
    await shop.runDueJobs();

    expect(shop.platformGateway.sentEvents).toMatchObject([{ data: { messageId } }]);
  });

  it('marks the retried reply as sent', async () => {
    await shop.callAction(shop.staff, 'retryReplyDelivery', input);
    await shop.runDueJobs();

    expect(await listMessages(shop, 'staff')).toMatchObject([
      { id: messageId, deliveryState: 'sent' },
    ]);
  });

  it('writes nothing when it is repeated', async () => {
    await shop.callAction(shop.staff, 'retryReplyDelivery', input);

    await shop.expectNoWrites(() => shop.callAction(shop.staff, 'retryReplyDelivery', input));
  });

  it('refuses a colleague of the assignee', async () => {
    await expectRefusal(shop.callAction(shop.secondStaff, 'retryReplyDelivery', input), {
      code: 'conversation_taken',
    });
  });

  it('is refused outside the reply window', async () => {
    shop.clock.advanceTime(REPLY_WINDOW_MS);

    await expectRefusal(shop.callAction(shop.staff, 'retryReplyDelivery', input), {
      code: 'reply_window_closed',
    });
  });
});
