import { MAX_PHOTO_BYTES } from '../../../contracts/media';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  conversationId,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { downloadFile, uploadFile } from '../../support/backend/media';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

const photo = Buffer.from('photo bytes');
const message = { conversationId, messageId: 'photo-1' };
const upload = { ...message, contentType: 'image/jpeg', byteCount: photo.length } as const;
const photoReply = { ...message, text: '', hasAttachment: true };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await startAssignedConversation(shop, shop.staff, { messageId: 'text-1' });
});

async function sendPhoto() {
  await uploadFile(await shop.callAction(shop.staff, 'createAttachmentUpload', upload), photo);
  await shop.callAction(shop.staff, 'sendReply', photoReply);
  await shop.runDueJobs();
}

it('gives the platform a URL of the uploaded photo', async () => {
  await sendPhoto();

  const data: { attachmentUrl?: string } | undefined = shop.platformGateway.sentEvents[0]?.data;
  expect(await downloadFile(String(data?.attachmentUrl))).toEqual(photo);
});

it("gives any member a URL of a customer's photo", async () => {
  const image = { contentType: 'image/jpeg', base64: photo.toString('base64') } as const;
  await sendCustomerMessage(shop, { ...message, image });

  const { url } = await shop.callAction(shop.secondStaff, 'getAttachmentUrl', message);

  expect(await downloadFile(url)).toEqual(photo);
});

it('answers not_found for a message with no attachment', async () => {
  await expectRefusal(
    shop.callAction(shop.staff, 'getAttachmentUrl', { conversationId, messageId: 'text-1' }),
    { code: 'not_found' },
  );
});

it('refuses a reply whose photo was not uploaded', async () => {
  await expectRefusal(shop.callAction(shop.staff, 'sendReply', photoReply), {
    code: 'upload_failed',
  });
});

it('signs no upload for a message that exists', async () => {
  await sendPhoto();

  await expectRefusal(shop.callAction(shop.staff, 'createAttachmentUpload', upload), {
    code: 'already_attached',
  });
});

it('signs no upload for a colleague of the assignee', async () => {
  await expectRefusal(shop.callAction(shop.secondStaff, 'createAttachmentUpload', upload), {
    code: 'conversation_taken',
  });
});

it('names the size limit of a photo', async () => {
  const input = { ...upload, byteCount: MAX_PHOTO_BYTES + 1 };

  await expectRefusal(shop.callAction(shop.staff, 'createAttachmentUpload', input), {
    issues: [{ path: 'byteCount', message: 'A photo can be up to 10 MB.' }],
  });
});
