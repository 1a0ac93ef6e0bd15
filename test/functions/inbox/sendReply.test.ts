import { HOUR_MS } from '../../../contracts/durations';
import { REPLY_WINDOW_MS } from '../../../contracts/inbox/replyWindow';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  conversationId,
  listMessages,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

const reply = { conversationId, messageId: 'reply-1', text: 'On our way.' };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

describe('on the web channel', () => {
  beforeEach(() => startAssignedConversation(shop, shop.staff));

  it("stores the assignee's reply as pending", async () => {
    await shop.callAction(shop.staff, 'sendReply', reply);

    expect(await listMessages(shop, 'staff')).toMatchObject([
      { id: reply.messageId, text: reply.text, staffId: shop.staff.id, deliveryState: 'pending' },
    ]);
  });

  it('refuses a manager who is not the assignee', async () => {
    await expectRefusal(shop.callAction(shop.manager, 'sendReply', reply), {
      code: 'conversation_taken',
    });
  });

  it('refuses a reply to an unassigned conversation', async () => {
    await shop.callAction(shop.staff, 'handBackConversation', { conversationId });

    await expectRefusal(shop.callAction(shop.staff, 'sendReply', reply), { code: 'not_assignee' });
  });

  it.each([
    [' \n', 'Write a message first.'],
    ['a'.repeat(4001), 'A message can have up to 4000 characters.'],
  ])('names the cause of invalid text (case %#)', async (text, message) => {
    await expectRefusal(shop.callAction(shop.staff, 'sendReply', { ...reply, text }), {
      issues: [{ path: 'text', message }],
    });
  });

  it('stores one message for concurrent copies of a reply', async () => {
    await Promise.all([1, 2, 3].map(() => shop.callAction(shop.staff, 'sendReply', reply)));

    expect(await listMessages(shop, 'staff')).toHaveLength(1);
  });

  it('has no reply window', async () => {
    shop.clock.advanceTime(2 * REPLY_WINDOW_MS);

    await shop.callAction(shop.staff, 'sendReply', reply);

    expect(await listMessages(shop, 'staff')).toHaveLength(1);
  });
});

describe('on the messaging channel', () => {
  beforeEach(() => startAssignedConversation(shop, shop.staff, { channel: 'messaging' }));

  it('accepts a reply in the last millisecond of the window', async () => {
    shop.clock.advanceTime(REPLY_WINDOW_MS - 1);

    await shop.callAction(shop.staff, 'sendReply', reply);

    expect(await listMessages(shop, 'staff')).toHaveLength(1);
  });

  it('refuses a message that was typed inside the window and sent outside it', async () => {
    shop.clock.advanceTime(REPLY_WINDOW_MS);

    await shop.expectNoWrites(() =>
      expectRefusal(shop.callAction(shop.staff, 'sendReply', reply), {
        code: 'reply_window_closed',
      }),
    );
  });

  it("reopens the window with the customer's next message", async () => {
    shop.clock.advanceTime(REPLY_WINDOW_MS + HOUR_MS);
    await sendCustomerMessage(shop, { channel: 'messaging' });

    await shop.callAction(shop.staff, 'sendReply', reply);

    expect(await listMessages(shop, 'staff')).toHaveLength(1);
  });

  it('does not extend the window with a staff reply', async () => {
    shop.clock.advanceTime(REPLY_WINDOW_MS - HOUR_MS);
    await shop.callAction(shop.staff, 'sendReply', reply);
    shop.clock.advanceTime(HOUR_MS);

    await expectRefusal(
      shop.callAction(shop.staff, 'sendReply', { ...reply, messageId: 'reply-2' }),
      {
        code: 'reply_window_closed',
      },
    );
  });

  it('accepts the repeat of a stored reply after the window has closed', async () => {
    await shop.callAction(shop.staff, 'sendReply', reply);
    shop.clock.advanceTime(REPLY_WINDOW_MS);

    await shop.expectNoWrites(() => shop.callAction(shop.staff, 'sendReply', reply));
  });
});
