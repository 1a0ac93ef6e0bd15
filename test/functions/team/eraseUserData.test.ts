import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getTeamMessages } from '../../../functions/src/team/collections';
import { eraseTeamData } from '../../../functions/src/team/eraseUserData';
import { createPhoto, createText, getChannel, runTriggers } from '../../support/backend/team';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;
let directChannelId: string;

beforeEach(async () => {
  shop = await createTestShop();
  directChannelId = getDirectChannelId(shop.staff.id, shop.secondStaff.id);
});

const eraseStaff = () => eraseTeamData(shop.context, shop.staff.id);

it("deletes only the user's messages, also before any trigger has run", async () => {
  await createText(shop, shop.staff, directChannelId, 'Mine');
  await createText(shop, shop.secondStaff, directChannelId, 'Theirs');

  await eraseStaff();

  const { docs } = await getTeamMessages(shop.context, directChannelId).get();
  expect(docs.map(message => message.data().text)).toEqual(['Theirs']);
});

it("replaces the user's preview with the previous message's", async () => {
  const earlier = await createText(shop, shop.owner, SHOP_CHANNEL_ID, 'Earlier');
  await runTriggers(shop, earlier, await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Mine'));

  await eraseStaff();

  expect(await getChannel(shop, SHOP_CHANNEL_ID)).toMatchObject({
    lastMessagePreview: 'Earlier',
    recentMessages: [{ id: earlier.messageId }],
  });
});

it('deletes a channel that has no message left', async () => {
  await runTriggers(shop, await createText(shop, shop.staff, directChannelId, 'Mine'));

  await eraseStaff();

  expect(await getChannel(shop, directChannelId)).toBeUndefined();
});

it("deletes only the user's media", async () => {
  await createPhoto(shop, shop.staff, SHOP_CHANNEL_ID);
  const { messageId } = await createPhoto(shop, shop.owner, SHOP_CHANNEL_ID);

  await eraseStaff();

  expect((await shop.readStoredData()).mediaKeys).toEqual([expect.stringContaining(messageId)]);
});

it('changes nothing when it repeats', async () => {
  await createText(shop, shop.owner, SHOP_CHANNEL_ID, 'Theirs');
  await createPhoto(shop, shop.staff, SHOP_CHANNEL_ID);
  await eraseStaff();

  await shop.expectNoWrites(eraseStaff);
});
