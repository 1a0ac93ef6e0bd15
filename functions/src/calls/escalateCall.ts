import { z } from 'zod';
import { RING_TIMEOUT_MS } from '../../../contracts/calls/models';
import { idSchema } from '../../../contracts/ids';
import { listMembers } from '../account/collections';
import { getTimestamp } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { customerSchema } from '../inbox/receiveCustomerMessage';
import { readOrStartThread } from '../inbox/thread';
import { enqueueJob } from '../jobs/job';
import { notifyUsers } from '../notifications/notifyUsers';
import { definePlatformRoute } from '../platform/platformRoute';
import { closeCallInThread } from './closeCall';
import { getCallSessions, listOpenCalls, type StoredCall } from './collections';
import { expireCallJob } from './expireCall';
import { isCallOpen } from './guards';

const MAX_SUMMARY_LENGTH = 1000;

/** Splits the users on duty into those who are in a call and those who are not. */
async function listOnDutyUserIds(context: BusinessContext) {
  const [members, calls] = await Promise.all([listMembers(context), listOpenCalls(context)]);
  const userIds = members.filter(member => member.onDuty).map(member => member.id);
  const isBusy = (userId: string) =>
    calls.some(call => call.answeredBy === userId && isCallOpen(context, call));
  return { busyIds: userIds.filter(isBusy), availableIds: userIds.filter(id => !isBusy(id)) };
}

export const escalateCallRoute = definePlatformRoute({
  schema: customerSchema.extend({
    callId: idSchema,
    /** The platform's own name for the media session. */
    roomName: z.string().min(1).max(254).optional(),
    summary: z.string().trim().max(MAX_SUMMARY_LENGTH).default(''),
  }),

  async handle({ callId, roomName = callId, summary, ...customer }, context) {
    const { conversationId, channel, customerName } = customer;
    const callRef = getCallSessions(context).doc(callId);
    const { busyIds, availableIds } = await listOnDutyUserIds(context);

    return context.firestore.runTransaction(async transaction => {
      const existingCall = (await transaction.get(callRef)).data();
      if (existingCall) {
        return { state: existingCall.state };
      }
      const thread = await readOrStartThread(context, transaction, customer);
      const call: StoredCall = {
        id: callId,
        conversationId,
        roomName,
        channel,
        customerName,
        summary,
        state: 'ringing',
        recipientIds: availableIds,
        declinedUserIds: [],
        answeredBy: null,
        peerId: null,
        offer: null,
        answer: null,
        startedAt: getTimestamp(context.clock),
        expiresAt: getTimestamp(context.clock, RING_TIMEOUT_MS),
        endedAt: null,
        endReason: null,
      };
      thread.addMessage({
        id: `call.${callId}`,
        sender: 'system',
        event: 'call_escalated',
        text: summary,
        deliveryState: 'sent',
      });
      thread.conversation.lastMessagePreview = 'Call';

      const notification = {
        id: `call.${callId}`,
        kind: 'call',
        title: `${customerName} is calling`,
        body: summary,
      } as const;
      if (busyIds.length > 0) {
        notifyUsers(context, transaction, busyIds, {
          ...notification,
          target: { type: 'conversation', id: conversationId },
          isSilent: true,
        });
      }
      if (availableIds.length === 0) {
        closeCallInThread(context, thread, call, 'nobody_available');
        return { state: 'missed' };
      }

      transaction.create(callRef, call);
      thread.save();
      notifyUsers(context, transaction, availableIds, {
        ...notification,
        target: { type: 'call', id: callId },
      });
      enqueueJob(context, transaction, expireCallJob, { callId }, call.expiresAt);
      return { state: call.state };
    });
  },
});
