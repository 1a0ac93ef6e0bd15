import { HEARTBEAT_TIMEOUT_MS } from '../../../contracts/calls/models';
import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp } from '../database/documents';
import { readThread } from '../inbox/thread';
import { getCallSessions, runCallTransaction } from './collections';
import { assertCanSignal, isAnswerer, isCallOpen } from './guards';
import { createIceServers } from './iceServers';

/** The first transaction to commit wins. The winning phone can repeat its request. */
export const answerCall: ActionHandler<'answerCall'> = async ({ callId, peerId }, context) => {
  const { id: userId, onDuty } = context.user;

  await runCallTransaction(context, callId, async (call, transaction) => {
    if (isAnswerer(context, call, peerId)) {
      return assertCanSignal(context, call, peerId);
    }
    if (!onDuty || !call.recipientIds.includes(userId)) {
      throw new AppError({ code: 'forbidden' });
    }
    if (call.answeredBy !== null) {
      throw new AppError({ code: 'call_taken' });
    }
    if (!isCallOpen(context, call)) {
      throw new AppError({ code: 'call_missed' });
    }

    const thread = await readThread(context, transaction, call.conversationId);
    if (thread.conversation.assigneeId === null) {
      thread.setStatus('staff', userId);
    }
    thread.addEvent('call_answered', userId);
    thread.save();
    transaction.update(getCallSessions(context).doc(callId), {
      state: 'active',
      answeredBy: userId,
      peerId,
      expiresAt: getTimestamp(context.clock, HEARTBEAT_TIMEOUT_MS),
    });
  });
  return { iceServers: createIceServers(context, callId) };
};
