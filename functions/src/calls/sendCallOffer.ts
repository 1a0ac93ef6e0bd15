import { HEARTBEAT_TIMEOUT_MS } from '../../../contracts/calls/models';
import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp } from '../database/documents';
import { getCallSessions, runCallTransaction } from './collections';
import { assertCanSignal } from './guards';
import { createIceServers } from './iceServers';

/**
 * Stores the phone's offer and sends it to the platform. The phone repeats the request until it has
 * the answer, which a repeat returns, so signalling completes even if its listener is down.
 */
export const sendCallOffer: ActionHandler<'sendCallOffer'> = async (
  { callId, peerId, offer },
  context,
) => {
  const call = await runCallTransaction(context, callId, (storedCall, transaction) => {
    assertCanSignal(context, storedCall, peerId);
    if (offer.revision <= (storedCall.offer?.revision ?? 0)) {
      return storedCall;
    }
    const fields = {
      state: storedCall.offer ? 'reconnecting' : 'active',
      offer,
      answer: null,
      expiresAt: getTimestamp(context.clock, HEARTBEAT_TIMEOUT_MS),
    } as const;
    transaction.update(getCallSessions(context).doc(callId), fields);
    return { ...storedCall, ...fields };
  });

  // Sent directly, because a job would add its trigger's delay to the silence that the customer hears.
  if (call.answer === null) {
    await context.platformGateway.sendEvent({
      id: `call.${callId}.offer.${call.offer?.revision}`,
      type: 'call.offered',
      businessId: context.businessId,
      data: {
        callId,
        roomName: call.roomName,
        staffId: call.answeredBy,
        ...call.offer,
        iceServers: createIceServers(context, callId),
      },
    });
  }
  return { answer: call.answer };
};
