import { DAY_MS } from '../../../contracts/durations';
import { replyToCustomerJob } from '../../../functions/src/inbox/replyToCustomer';
import {
  conversationId,
  HOURS_FAQ,
  listMessages,
  readConversation,
  sendCustomerMessage,
} from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

jest.mock('firebase-functions/logger');

const findFaqId = jest.fn();
let shop: TestShop;

beforeEach(async () => {
  findFaqId.mockReset().mockResolvedValue(HOURS_FAQ.id);
  shop = await createTestShop({ faqMatcher: { findFaqId } });
  await shop.callPlatformOrThrow('faqs.replace', { faqs: [HOURS_FAQ] });
});

async function askAi(text: string) {
  await sendCustomerMessage(shop, { text });
  await shop.runDueJobs();
}

it("delivers the matching FAQ's answer verbatim", async () => {
  await askAi(HOURS_FAQ.question);

  expect(shop.platformGateway.sentEvents).toMatchObject([
    { type: 'message.created', data: { sender: 'ai', text: HOURS_FAQ.answer } },
  ]);
});

it('leaves an answered conversation with the AI', async () => {
  await askAi(HOURS_FAQ.question);

  expect(await readConversation(shop)).toMatchObject({ status: 'ai' });
});

it('marks an answered conversation as read', async () => {
  await askAi(HOURS_FAQ.question);

  expect(await readConversation(shop)).toMatchObject({ unreadCount: 0 });
});

it("matches against the shop's own FAQs only", async () => {
  const otherShop = await createTestShop();
  await otherShop.callPlatformOrThrow('faqs.replace', { faqs: [{ ...HOURS_FAQ, id: 'other' }] });

  await askAi(HOURS_FAQ.question);

  expect(findFaqId).toHaveBeenCalledWith(HOURS_FAQ.question, [HOURS_FAQ]);
});

it.each([
  ['Hello', 'Hello! How can I help?'],
  ['Thank you', "You're welcome!"],
])('answers "%s" with "%s"', async (text, expectedReply) => {
  await askAi(text);

  expect(await listMessages(shop, 'ai')).toMatchObject([{ text: expectedReply }]);
});

describe('hands off to the team when', () => {
  async function expectHandoff(replyFragment: string) {
    expect(await listMessages(shop, 'ai')).toMatchObject([
      { text: expect.stringContaining(replyFragment) },
    ]);
    expect((await readConversation(shop)).status).toBe('needs_person');
  }

  it('the customer asks for a person', async () => {
    await askAi('Can I talk to a person?');

    await expectHandoff('Of course');
  });

  it('no FAQ matches', async () => {
    findFaqId.mockResolvedValue(undefined);

    await askAi('Do you sell stamps?');

    await expectHandoff('not sure');
  });

  it('the matcher fails', async () => {
    findFaqId.mockRejectedValue(new Error('The model failed to load'));

    await askAi(HOURS_FAQ.question);

    await expectHandoff("can't answer right now");
  });

  it('the message is a photo', async () => {
    await sendCustomerMessage(shop, {
      text: '',
      image: { contentType: 'image/png', base64: 'AAAA' },
    });
    await shop.runDueJobs();

    await expectHandoff('photo');
  });
});

it('notifies the members on duty of needs_person', async () => {
  await shop.callAction(shop.staff, 'setOnDuty', { onDuty: true });

  await askAi('Can I talk to a person?');

  expect(shop.pushGateway.sentPushes).toMatchObject([
    { userId: shop.staff.id, kind: 'needs_person', target: { id: conversationId } },
  ]);
});

it('does not reply while the conversation needs a person', async () => {
  await askAi('Can I talk to a person?');

  await askAi(HOURS_FAQ.question);

  expect(await listMessages(shop, 'ai')).toHaveLength(1);
});

it('never posts an AI reply that is in flight during a take-over', async () => {
  findFaqId.mockImplementation(async () => {
    await shop.callAction(shop.staff, 'takeOverConversation', { conversationId });
    return HOURS_FAQ.id;
  });

  await askAi(HOURS_FAQ.question);

  expect((await readConversation(shop)).assigneeId).toBe(shop.staff.id);
  expect(await listMessages(shop, 'ai')).toEqual([]);
});

it('posts no AI reply to a message from before a take-over, even after a hand-back', async () => {
  await sendCustomerMessage(shop, { text: HOURS_FAQ.question });
  await shop.callAction(shop.staff, 'takeOverConversation', { conversationId });
  await shop.callAction(shop.staff, 'handBackConversation', { conversationId });

  await shop.runDueJobs();

  expect(await listMessages(shop, 'ai')).toEqual([]);
});

it('writes nothing when the job runs again', async () => {
  const messageId = 'message-1';
  await sendCustomerMessage(shop, { messageId, text: HOURS_FAQ.question });
  await shop.runDueJobs();

  await shop.expectNoWrites(() =>
    replyToCustomerJob.run(
      { conversationId, messageId },
      { ...shop.context, failedAttemptCount: 0 },
    ),
  );
});

it('passes a message that arrives after the reply window to the team without a reply', async () => {
  const sentAt = new Date(shop.clock.getTimeMs() - DAY_MS).toISOString();

  await sendCustomerMessage(shop, { channel: 'messaging', sentAt });
  await shop.runDueJobs();

  expect((await readConversation(shop)).status).toBe('needs_person');
  expect(shop.platformGateway.sentEvents).toEqual([]);
});
