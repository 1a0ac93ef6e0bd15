import { randomUUID } from 'node:crypto';
import { SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getTeamMediaKey, type NewTeamMessage } from '../../../contracts/team/models';
import { getMediaPath } from '../../../src/shared/redux/media/mediaCache';
import { getTeamMedia } from '../../../src/shared/redux/team/teamMedia';
import { uploadFile } from '../backend/media';
import { FILE_CONTENT, type SoakPhone } from './soakPhone';
import type { SoakShop } from './soakShop';

// Each scenario returns what the server accepted. Both businesses use the same ids on purpose.

const MESSAGES_PER_PHONE = 4;
const CONCURRENT_CALLER_COUNT = 3;

function createCustomer(conversationId: string, { shop }: SoakShop) {
  return {
    conversationId,
    channel: 'web',
    customerName: 'Customer',
    customerHandle: shop.businessId,
  } as const;
}

async function createTeamMessage(
  { random, shop }: SoakShop,
  { files, member }: SoakPhone,
): Promise<NewTeamMessage> {
  const header = {
    id: randomUUID(),
    channelId: SHOP_CHANNEL_ID,
    authorId: member.id,
    text: shop.businessId,
  };
  if (random.hasChance(75)) {
    return { ...header, kind: 'text' };
  }
  const mediaKey = getTeamMediaKey(shop.businessId, header);
  const message = {
    ...header,
    kind: 'file',
    fileName: 'Rota.txt',
    contentType: 'text/plain',
    mediaBytes: FILE_CONTENT.length,
    mediaKey,
  } as const;
  await files.keepFile('file:///Rota.txt', getMediaPath(member.id, getTeamMedia(message)));
  return message;
}

/** Three phones queue messages while they go offline and restart. */
export async function sendTeamMessages(soak: SoakShop): Promise<NewTeamMessage[]> {
  const { random } = soak;
  const messages: NewTeamMessage[] = [];
  for (const phone of random.shuffle(soak.phones).slice(0, CONCURRENT_CALLER_COUNT)) {
    for (let index = 0; index < MESSAGES_PER_PHONE; index++) {
      phone.setOnline(random.hasChance(70));
      const message = await createTeamMessage(soak, phone);
      await phone.queueMessage(message);
      messages.push(message);
      if (random.hasChance(25)) {
        phone.restart();
      }
    }
  }
  return messages;
}

export async function takeOverConversation(soak: SoakShop, id: string) {
  const conversationId = `chat-${id}`;
  await soak.callPlatform('customer_message.create', {
    ...createCustomer(conversationId, soak),
    messageId: 'question',
    text: 'Can I talk to a person?',
    image: { contentType: 'image/png', base64: FILE_CONTENT.toString('base64') },
  });
  const concurrentCallers = soak.random.shuffle(soak.members).slice(0, CONCURRENT_CALLER_COUNT);
  const winners = await soak.callConcurrently(concurrentCallers, 'takeOverConversation', () => ({
    conversationId,
  }));
  for (const winner of winners) {
    await soak.callAction(winner, 'sendReply', {
      conversationId,
      messageId: 'reply',
      text: 'Hello',
    });
  }
  return { conversationId, winners };
}

export async function answerCall(soak: SoakShop, callId: string) {
  await soak.callPlatform('call.escalate', { ...createCustomer(`call-${callId}`, soak), callId });
  const concurrentCallers = soak.random.shuffle(soak.members).slice(0, CONCURRENT_CALLER_COUNT);
  const winners = await soak.callConcurrently(concurrentCallers, 'answerCall', member => ({
    callId,
    peerId: member.id,
  }));
  await soak.callPlatform('call.hang_up', { callId });
  return { callId, winners };
}

export async function acknowledgeNotice(soak: SoakShop, noticeId: string) {
  await soak.callAction(soak.shop.manager, 'createNotice', {
    noticeId,
    title: 'Notice',
    body: soak.shop.businessId,
  });
  await soak.callConcurrently(soak.staff, 'acknowledgeNotice', () => ({ noticeId }));
  return { noticeId };
}

export async function decideApproval(soak: SoakShop, approvalId: string) {
  const { owner, staff } = soak.shop;
  await soak.callPlatform('till_approval.create', {
    approvalId,
    type: 'refund',
    amountMinor: 1200,
    tillId: 'till-1',
    tillName: 'Front',
    requestedBy: staff.id,
  });
  const winners = await soak.callConcurrently(
    soak.managers,
    'decideTillApproval',
    member => ({ approvalId, decision: member === owner ? 'approved' : 'denied' }) as const,
  );
  return { approvalId, winners };
}

/** Posts a delivery while a till sells the same item. Returns the net change in thousandths. */
export async function changeStock(soak: SoakShop, id: string): Promise<number> {
  const deliveredMilli = 1 + soak.random.getInteger(50_000);
  const soldCount = 1 + soak.random.getInteger(5);
  const member = soak.random.pick(soak.staff);
  const { target } = await soak.callAction(member, 'createIntakePhotoUpload', {
    intakeId: id,
    pageId: 'page',
    contentType: 'image/jpeg',
    byteCount: FILE_CONTENT.length,
  });
  await (target && soak.network.sendUntilAnswered(() => uploadFile(target, FILE_CONTENT)));
  await Promise.all([
    soak.callAction(member, 'postIntake', {
      intakeId: id,
      pageIds: ['page'],
      lines: [{ stockItemId: 'oat', name: 'Oat milk', quantityMilli: deliveredMilli }],
      isDuplicateConfirmed: true,
    }),
    soak.callPlatform('stock.adjust', {
      adjustmentId: id,
      lines: [{ itemId: 'oat', quantityDelta: -soldCount }],
    }),
  ]);
  return deliveredMilli - soldCount * 1000;
}

export const SALES_DATE = '2026-03-09';

/** Two tills each report a sale or a refund at once. Returns each total. */
export function createReceipts(soak: SoakShop, id: string): Promise<number[]> {
  return Promise.all(
    ['till-1', 'till-2'].map(async tillId => {
      const totalMinor = soak.random.getInteger(6000) - 1000;
      const receipt = {
        receiptId: `${tillId}-${id}`,
        number: id,
        totalMinor,
        currency: 'GBP',
        createdAt: `${SALES_DATE}T12:00:00Z`,
        lines: [],
      };
      await soak.callPlatform('receipts.create', {
        receipts: [{ ...receipt, paymentType: 'card' }],
      });
      return totalMinor;
    }),
  );
}
