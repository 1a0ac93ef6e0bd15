import type { Transaction } from 'firebase-admin/firestore';
import { isDroppedCall, type CallEndReason } from '../../../contracts/calls/models';
import { getTimestamp } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { sendToCustomer } from '../inbox/deliverMessages';
import { isReplyWindowOpen } from '../inbox/guards';
import { readThread, type Thread } from '../inbox/thread';
import { sendPlatformEvent } from '../platform/sendPlatformEvent';
import { getCallSessions, type StoredCall } from './collections';

export const CALLBACK_MESSAGE =
  "Sorry, we couldn't take your call. Leave a message with your number and a good time, and we'll call you back.";

/** Writes the final state of `openCall`, records it in `thread` and tells the platform. */
export function closeCallInThread(
  context: BusinessContext,
  thread: Thread,
  openCall: StoredCall,
  endReason: CallEndReason,
): void {
  const isMissed = openCall.answeredBy === null;
  const call: StoredCall = {
    ...openCall,
    state: isMissed ? 'missed' : 'ended',
    endedAt: getTimestamp(context.clock),
    endReason,
    // The descriptions contain both peers' IP addresses.
    offer: null,
    answer: null,
  };
  const { id, conversationId, state, summary } = call;
  thread.transaction.set(getCallSessions(context).doc(id), call);

  if (isMissed || isDroppedCall(call)) {
    const label = isMissed ? 'Missed call' : 'Dropped call';
    thread.requestPerson(
      isMissed ? 'call_missed' : 'call_dropped',
      summary ? `${label}: ${summary}` : label,
    );
    if (isMissed && isReplyWindowOpen(context, thread.conversation)) {
      sendToCustomer(context, thread, {
        id: `call.${id}.callback`,
        sender: 'ai',
        text: CALLBACK_MESSAGE,
      });
    }
    thread.conversation.lastMessagePreview = label;
    thread.conversation.unreadCount += 1;
  } else {
    thread.addEvent('call_ended');
  }
  thread.save();

  sendPlatformEvent(context, thread.transaction, {
    id: `call.${id}.ended`,
    type: 'call.ended',
    data: {
      callId: id,
      conversationId,
      state,
      reason: endReason,
      callbackMessage: isMissed ? CALLBACK_MESSAGE : undefined,
    },
  });
}

/** Closes the call unless it is closed already. */
export async function closeCall(
  context: BusinessContext,
  transaction: Transaction,
  call: StoredCall,
  endReason: CallEndReason,
): Promise<void> {
  if (call.endedAt === null) {
    const thread = await readThread(context, transaction, call.conversationId);
    closeCallInThread(context, thread, call, endReason);
  }
}
