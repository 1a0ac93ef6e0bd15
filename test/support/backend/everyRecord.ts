import { getDirectChannelId } from '../../../contracts/team/channelIds';
import { answerCall, callId, escalateCall, getPeerIds, setMembersOnDuty } from './calls';
import { conversationId, sendCustomerMessage } from './inbox';
import { uploadFile } from './media';
import { createMeeting, MINUTES_ID } from './minutes';
import { createPhoto, PHOTO_CONTENT, runTriggers, type MessageIds } from './team';
import { BUSINESS_FIELDS } from './testShop';

/** The name or text of each record that an action or a route can return. */
export const RECORD_TEXT = 'Confidential';
export const RECORD_DATE = '2026-03-11';
export const RECORD_IDS = {
  approvalId: 'approval-1',
  bookingId: 'booking-1',
  callId,
  conversationId,
  documentId: 'document-1',
  faqId: 'faq-1',
  intakeId: 'intake-1',
  itemId: 'item-1',
  messageId: 'message-1',
  minutesId: MINUTES_ID,
  noticeId: 'notice-1',
  pageId: 'page-1',
  receiptId: 'receipt-1',
  sku: 'SKU-1',
  taskId: 'task-1',
  tillId: 'private-till',
};

/** The ids that differ in each business. */
export interface GeneratedIds {
  memberId: string;
  peerId: string;
  pushToken: string;
  teamMessage: MessageIds;
}

/** Stores one record of every kind in a new business, under `RECORD_IDS`. */
export async function createShopWithEveryRecord() {
  const shop = await createMeeting();
  const { callAction, callPlatformOrThrow, manager, staff } = shop;
  const { approvalId, bookingId, documentId, faqId, intakeId, itemId, messageId } = RECORD_IDS;
  const { noticeId, pageId, receiptId, sku, taskId, tillId } = RECORD_IDS;
  const memberId = staff.id;
  const pushToken = `phone-of-${memberId}`;
  const text = RECORD_TEXT;
  const instant = `${RECORD_DATE}T12:00:00Z`;

  await callPlatformOrThrow('business.upsert', { ...BUSINESS_FIELDS, tillIds: [tillId] });
  await callAction(staff, 'registerPushToken', { token: pushToken, platform: 'ios' });
  await callPlatformOrThrow('faqs.replace', {
    faqs: [{ id: faqId, question: text, answer: text }],
  });
  await sendCustomerMessage(shop, {
    messageId,
    text,
    image: { contentType: 'image/png', base64: 'AAAA' },
  });
  await setMembersOnDuty(shop, staff);
  await escalateCall(shop, { summary: text });
  await answerCall(shop, staff);
  await callAction(manager, 'createNotice', { noticeId, title: text, body: text });
  await callPlatformOrThrow('stock_items.upsert', { items: [{ itemId, sku, name: text }] });
  const { target } = await callAction(staff, 'createIntakePhotoUpload', {
    intakeId,
    pageId,
    contentType: 'image/jpeg',
    byteCount: PHOTO_CONTENT.length,
  });
  await (target && uploadFile(target, PHOTO_CONTENT));
  await callAction(staff, 'postIntake', {
    intakeId,
    pageIds: [pageId],
    lines: [{ stockItemId: itemId, name: text, quantityMilli: 1000 }],
  });
  await callAction(staff, 'saveDocument', { documentId, title: text, text });
  await callPlatformOrThrow('booking.upsert', {
    bookingId,
    version: 0,
    customerName: text,
    startAt: instant,
    durationMin: 60,
    partySize: 2,
  });
  await callPlatformOrThrow('till_approval.create', {
    approvalId,
    type: 'drawer_open',
    tillId,
    tillName: text,
    requestedBy: memberId,
  });
  await callPlatformOrThrow('receipts.create', {
    receipts: [
      {
        receiptId,
        number: text,
        totalMinor: 360,
        currency: 'GBP',
        paymentType: 'card',
        createdAt: instant,
        lines: [],
      },
    ],
  });
  await callAction(staff, 'askAssistant', { messageId, text });
  await callPlatformOrThrow('assistant_task.propose', {
    memberId,
    taskId,
    computerName: text,
    description: text,
    action: text,
  });
  const teamMessage = await createPhoto(shop, staff, getDirectChannelId(staff.id, manager.id));
  await runTriggers(shop, teamMessage);
  await shop.processMeeting();
  const { peerId } = getPeerIds(staff);
  const generatedIds: GeneratedIds = { memberId, peerId, pushToken, teamMessage };
  return { shop, generatedIds };
}
