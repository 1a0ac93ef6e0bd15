import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getTeamMediaKey, MAX_FILE_BYTES } from '../../../contracts/team/models';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { downloadFile, uploadFile } from '../../support/backend/media';
import { createPhoto, createText, PHOTO_CONTENT, PHOTO_MEDIA } from '../../support/backend/team';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;
let directChannelId: string;

// Each test uses its own message ids, so the tests can share a shop.
beforeAll(async () => {
  shop = await createTestShop();
  directChannelId = getDirectChannelId(shop.staff.id, shop.secondStaff.id);
});

function requestUpload(member: TestMember, channelId: string, messageId = 'new-message') {
  return shop.callAction(member, 'createTeamMediaUpload', {
    channelId,
    messageId,
    media: PHOTO_MEDIA,
  });
}

it('gives the other member of a direct chat a URL of the photo', async () => {
  const message = await createPhoto(shop, shop.staff, directChannelId);

  const { url } = await shop.callAction(shop.secondStaff, 'getTeamMediaUrl', message);

  expect(await downloadFile(url)).toEqual(PHOTO_CONTENT);
});

it("refuses the owner a URL of another pair's photo", async () => {
  const message = await createPhoto(shop, shop.staff, directChannelId);

  await expectRefusal(shop.callAction(shop.owner, 'getTeamMediaUrl', message), {
    code: 'forbidden',
  });
});

it("refuses another business a URL of the shop channel's photo", async () => {
  const message = await createPhoto(shop, shop.staff, SHOP_CHANNEL_ID);
  const otherShop = await createTestShop();

  await expectRefusal(otherShop.callAction(otherShop.owner, 'getTeamMediaUrl', message), {
    code: 'not_found',
  });
});

it('answers not_found for the URL of a text message', async () => {
  const message = await createText(shop, shop.staff, SHOP_CHANNEL_ID, 'Hello');

  await expectRefusal(shop.callAction(shop.staff, 'getTeamMediaUrl', message), {
    code: 'not_found',
  });
});

it("signs no upload to another pair's chat", async () => {
  await expectRefusal(requestUpload(shop.owner, directChannelId), { code: 'forbidden' });
});

it('signs no upload to a chat with someone who has left', async () => {
  await expectRefusal(requestUpload(shop.staff, getDirectChannelId(shop.staff.id, 'former')), {
    code: 'colleague_not_found',
  });
});

it('signs no upload for a message that exists', async () => {
  const { messageId } = await createPhoto(shop, shop.staff, SHOP_CHANNEL_ID);

  await expectRefusal(requestUpload(shop.staff, SHOP_CHANNEL_ID, messageId), {
    code: 'already_attached',
  });
});

it('names the size limit of a file', async () => {
  const media = { kind: 'file', contentType: 'text/csv', mediaBytes: MAX_FILE_BYTES + 1 } as const;
  const input = { channelId: SHOP_CHANNEL_ID, messageId: 'large-file', media };

  await expectRefusal(shop.callAction(shop.staff, 'createTeamMediaUpload', input), {
    issues: [{ path: 'media.mediaBytes', message: 'A file can be up to 25 MB.' }],
  });
});

it('stores an HTML file as opaque bytes', async () => {
  const content = Buffer.from('<h1>Menu</h1>');
  const media = { kind: 'file', contentType: 'text/html', mediaBytes: content.length } as const;
  const input = { channelId: SHOP_CHANNEL_ID, messageId: 'menu', media };

  await uploadFile(await shop.callAction(shop.staff, 'createTeamMediaUpload', input), content);

  const message = { id: 'menu', channelId: SHOP_CHANNEL_ID, authorId: shop.staff.id };
  const metadata = await shop.mediaStore.getMetadata(getTeamMediaKey(shop.businessId, message));
  expect(metadata?.contentType).toBe('application/octet-stream');
});
