import type { ActionInput, ActionName } from '../../../contracts/actions';
import type { ErrorDetails } from '../../../contracts/errors';
import { RECORD_DATE, RECORD_IDS, RECORD_TEXT, type GeneratedIds } from './everyRecord';
import { buildCustomerMessage } from './inbox';
import { buildMeetingInput } from './minutes';
import { PHOTO_MEDIA } from './team';
import { BUSINESS_FIELDS, type RouteInput, type RouteType } from './testShop';

/**
 * A well-formed input, and its outcome for a caller whose business has none of the records that it
 * names: an error code, a success that writes nothing, or a write in the caller's own business.
 */
type Row<Input, Code> = [input: Input, outcome: Code | 'no_write' | 'own_write'];

type ActionRows = { [Name in ActionName]: Row<ActionInput<Name>, ErrorDetails['code']> };
type RouteRows = { [Type in RouteType]: Row<RouteInput<Type>, string> };

const { approvalId, bookingId, callId, conversationId, documentId, faqId, intakeId } = RECORD_IDS;
const { itemId, messageId, minutesId, noticeId, pageId, receiptId, sku, taskId, tillId } =
  RECORD_IDS;
const text = 'Hello';
const photo = { contentType: 'image/jpeg', byteCount: 3 } as const;
const sdp = { revision: 1, sdp: 'v=0' };
const bookingFields = { version: 1, customerName: text, durationMin: 60, partySize: 2 };

export function buildActionRows({
  memberId,
  peerId,
  pushToken,
  teamMessage,
}: GeneratedIds): ActionRows {
  const segment = { minutesId, segmentIndex: 0 };
  const line = { stockItemId: itemId, name: text, quantityMilli: 1000 };
  const minutesContent = { title: text, summary: text, decisions: [], actions: [] };
  return {
    requestDeletion: [{ scope: 'business' }, 'own_write'],
    cancelDeletion: [{ scope: 'business' }, 'own_write'],
    setOnDuty: [{ onDuty: true }, 'own_write'],
    // Not `pushToken`: a token names a phone, and moves to whoever signs in on that phone.
    registerPushToken: [{ token: memberId, platform: 'ios' }, 'own_write'],
    endSession: [{ pushToken }, 'own_write'],

    answerCall: [{ callId, peerId }, 'not_found'],
    declineCall: [{ callId }, 'not_found'],
    sendCallOffer: [{ callId, peerId, offer: sdp }, 'not_found'],
    sendCallHeartbeat: [{ callId, peerId, revision: 1 }, 'not_found'],
    endCall: [{ callId, peerId, reason: 'staff_hung_up' }, 'not_found'],

    takeOverConversation: [{ conversationId }, 'not_found'],
    handBackConversation: [{ conversationId }, 'not_found'],
    closeConversation: [{ conversationId }, 'not_found'],
    transferConversation: [{ conversationId, assigneeId: memberId }, 'not_found'],
    markConversationRead: [{ conversationId }, 'not_found'],
    sendReply: [{ conversationId, messageId, text }, 'not_found'],
    retryReplyDelivery: [{ conversationId, messageId }, 'not_found'],
    createAttachmentUpload: [{ conversationId, messageId, ...photo }, 'not_found'],
    getAttachmentUrl: [{ conversationId, messageId }, 'not_found'],

    createTeamMediaUpload: [{ ...teamMessage, media: PHOTO_MEDIA }, 'forbidden'],
    getTeamMediaUrl: [teamMessage, 'forbidden'],

    createNotice: [{ noticeId, title: text, body: text }, 'own_write'],
    acknowledgeNotice: [{ noticeId }, 'not_found'],
    withdrawNotice: [{ noticeId }, 'not_found'],

    extractLineItems: [{ imageBase64: 'AAAA' }, 'no_write'],
    extractHandwriting: [{ imageBase64: 'AAAA' }, 'no_write'],
    findStockMatch: [{ name: RECORD_TEXT, sku }, 'no_write'],
    searchStockMatches: [{ text: RECORD_TEXT }, 'no_write'],
    createIntakePhotoUpload: [{ intakeId, pageId, ...photo }, 'own_write'],
    postIntake: [{ intakeId, pageIds: [], lines: [line] }, 'stock_item_not_found'],
    getIntakePhotoUrls: [{ intakeId }, 'not_found'],
    saveDocument: [{ documentId, title: text, text }, 'own_write'],
    getDocumentUrl: [{ documentId }, 'not_found'],
    deleteDocument: [{ documentId }, 'no_write'],

    createMinutes: [{ ...buildMeetingInput([10]), minutesId }, 'own_write'],
    createSegmentUpload: [segment, 'not_found'],
    confirmSegmentUpload: [segment, 'not_found'],
    getSegmentUrl: [segment, 'not_found'],
    retryMinutes: [{ minutesId }, 'not_found'],
    saveMinutes: [{ minutesId, ...minutesContent }, 'not_found'],
    exportMinutes: [{ minutesId }, 'not_found'],
    deleteMinutes: [{ minutesId }, 'no_write'],

    getTakings: [{ date: RECORD_DATE }, 'no_write'],
    saveBooking: [{ bookingId, ...bookingFields, date: RECORD_DATE, time: '12:00' }, 'not_found'],
    cancelBooking: [{ bookingId, version: 1 }, 'not_found'],
    searchStock: [{ text: sku }, 'no_write'],
    decideTillApproval: [{ approvalId, decision: 'approved' }, 'not_found'],

    askAssistant: [{ messageId, text }, 'own_write'],
    clearAssistantChat: [{}, 'no_write'],
    decideAssistantTask: [{ taskId, decision: 'approved' }, 'not_found'],
  };
}

export function buildRouteRows({ memberId }: GeneratedIds): RouteRows {
  const customerMessage = buildCustomerMessage({ conversationId, messageId });
  const { channel, customerName, customerHandle } = customerMessage;
  const instant = `${RECORD_DATE}T12:00:00Z`;
  const task = { memberId, taskId };
  return {
    'business.upsert': [{ ...BUSINESS_FIELDS, tillIds: [tillId] }, 'own_write'],
    'member.upsert': [
      { memberId, email: 'new@example.com', role: 'owner', displayName: text },
      'member_of_other_business',
    ],
    'member.remove': [{ memberId }, 'no_write'],

    'call.escalate': [
      { callId, conversationId, channel, customerName, customerHandle, summary: text },
      'own_write',
    ],
    'call.accept_offer': [{ callId, ...sdp }, 'not_found'],
    'call.hang_up': [{ callId }, 'not_found'],

    'customer_message.create': [customerMessage, 'own_write'],
    'faqs.replace': [{ faqs: [{ id: faqId, question: text, answer: text }] }, 'own_write'],
    'notices.list': [{ tillId }, 'unknown_till'],

    'booking.upsert': [{ bookingId, ...bookingFields, startAt: instant }, 'not_found'],
    'receipts.create': [
      {
        receipts: [
          {
            receiptId,
            number: '1',
            totalMinor: 100,
            currency: 'GBP',
            paymentType: 'cash',
            createdAt: instant,
            lines: [{ name: text, quantity: 1, priceMinor: 100 }],
          },
        ],
      },
      'own_write',
    ],
    'stock.adjust': [{ adjustmentId: 'a', lines: [{ itemId, quantityDelta: 1 }] }, 'unknown_item'],
    'stock_items.upsert': [{ items: [{ itemId, sku, name: text }] }, 'own_write'],
    'till_approval.create': [
      { approvalId, type: 'drawer_open', tillId: 'till-1', tillName: text, requestedBy: memberId },
      'unknown_member',
    ],
    'till_approval.get': [{ approvalId }, 'not_found'],

    'assistant_task.propose': [
      { ...task, computerName: text, description: text, action: text },
      'unknown_member',
    ],
    'assistant_task.get': [task, 'unknown_member'],
    'assistant_task.complete': [task, 'unknown_member'],
  };
}
