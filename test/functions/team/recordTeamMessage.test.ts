import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { createText, getChannel, runTriggers } from '../../support/backend/team';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;
let directChannelId: string;

beforeEach(async () => {
  shop = await createTestShop();
  directChannelId = getDirectChannelId(shop.staff.id, shop.secondStaff.id);
});

it('creates the shop channel with its first message', async () => {
  const message = await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Milk is\nin');

  await runTriggers(shop, message);

  expect(await getChannel(shop, SHOP_CHANNEL_ID)).toMatchObject({
    kind: 'shop',
    lastMessagePreview: 'Milk is in',
    recentMessages: [{ id: message.messageId, authorId: shop.staff.id }],
  });
});

it('lists both members in a direct channel', async () => {
  await runTriggers(shop, await createText(shop, shop.staff, directChannelId, 'Hello'));

  expect(await getChannel(shop, directChannelId)).toMatchObject({
    kind: 'direct',
    memberIds: [shop.staff.id, shop.secondStaff.id].sort(),
  });
});

it('keeps the newest preview when triggers run out of order', async () => {
  const first = await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'First');
  const second = await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Second');

  await runTriggers(shop, second, first);

  expect(await getChannel(shop, SHOP_CHANNEL_ID)).toMatchObject({
    lastMessagePreview: 'Second',
    recentMessages: [{ id: second.messageId }, { id: first.messageId }],
  });
});

it('changes nothing when a trigger repeats', async () => {
  const message = await createText(shop, shop.staff, directChannelId, 'Hello');
  await runTriggers(shop, message);

  await shop.expectNoWrites(() => runTriggers(shop, message));
});

it('changes nothing for a message that has been erased', async () => {
  await shop.expectNoWrites(() =>
    runTriggers(shop, { channelId: SHOP_CHANNEL_ID, messageId: 'erased' }),
  );
});

it('notifies a member who joined after the shop channel was created', async () => {
  await runTriggers(shop, await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Before'));
  const newMember = await shop.addMember('staff', 'Noor Staff');

  await runTriggers(shop, await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Welcome'));

  expect(await shop.listNotifications(newMember)).toMatchObject([
    {
      kind: 'team_message',
      title: 'Whole shop',
      body: 'Sam Staff: Welcome',
      target: { type: 'teamChannel', id: SHOP_CHANNEL_ID },
      authorId: shop.staff.id,
    },
  ]);
});

it('does not notify the author', async () => {
  await runTriggers(shop, await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Hello'));

  expect(await shop.listNotifications(shop.staff)).toEqual([]);
});

it('notifies the other member of a direct chat', async () => {
  await runTriggers(shop, await createText(shop, shop.staff, directChannelId, 'Hello'));

  expect(await shop.listNotifications(shop.secondStaff)).toMatchObject([
    { title: 'Sam Staff', body: 'Hello' },
  ]);
});

it("does not notify the owner of another pair's message", async () => {
  await runTriggers(shop, await createText(shop, shop.staff, directChannelId, 'Hello'));

  expect(await shop.listNotifications(shop.owner)).toEqual([]);
});
