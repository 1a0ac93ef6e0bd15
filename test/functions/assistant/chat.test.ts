import { getAssistantMessages } from '../../../functions/src/assistant/collections';
import { listData } from '../../../functions/src/database/documents';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

function askAssistant(messageId: string, text: string, member = shop.staff) {
  return shop.callAction(member, 'askAssistant', { messageId, text });
}

async function listMessages(member = shop.staff) {
  return listData(await getAssistantMessages(shop.context, member.id).orderBy('sentAt').get());
}

it('reads a follow-up in the context of the stored chat', async () => {
  await askAssistant('b', 'fly to Rome tomorrow');
  await askAssistant('a', 'from Leeds');

  expect(await listMessages()).toMatchObject([
    { reply: { text: 'Where are you flying from?' } },
    { reply: { request: { date: '2026-03-11' }, flights: [{ origin: 'LBA' }, { origin: 'LBA' }] } },
  ]);
});

it("does not use one user's request as the context of another's", async () => {
  await askAssistant('a', 'fly to Rome tomorrow');
  await askAssistant('b', 'from Leeds', shop.owner);

  expect(await listMessages(shop.owner)).toMatchObject([
    { reply: { text: 'Where would you like to fly to?' } },
  ]);
});

it('stores a repeated message once', async () => {
  await askAssistant('a', 'fly to Rome tomorrow');

  await shop.expectNoWrites(() => askAssistant('a', 'fly to Rome tomorrow'));
});

it('refuses a message over the length limit', () =>
  expectRefusal(askAssistant('a', 'x'.repeat(501)), { code: 'invalid_input' }));

it("clears the caller's chat only", async () => {
  await askAssistant('a', 'hello');
  await askAssistant('b', 'hello', shop.owner);
  await shop.callAction(shop.owner, 'clearAssistantChat', {});

  expect([await listMessages(), await listMessages(shop.owner)]).toMatchObject([[{ id: 'a' }], []]);
});

it('deletes the chat of a member who is removed', async () => {
  await askAssistant('a', 'hello');
  await shop.callPlatformOrThrow('member.remove', { memberId: shop.staff.id });

  expect(await listMessages()).toEqual([]);
});
