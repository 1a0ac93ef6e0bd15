import { HEARTBEAT_TIMEOUT_MS } from '../../../contracts/calls/models';
import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp } from '../database/documents';
import { getCallSessions, runCallTransaction } from './collections';
import { assertCanSignal } from './guards';
import { createIceServers } from './iceServers';

/** Confirms that audio flows, extends `expiresAt` and renews the phone's TURN credentials. */
export const sendCallHeartbeat: ActionHandler<'sendCallHeartbeat'> = async (
  { callId, peerId, revision },
  context,
) => {
  await runCallTransaction(context, callId, (call, transaction) => {
    assertCanSignal(context, call, peerId);
    // A heartbeat that a newer offer has overtaken says nothing about the new path.
    if (revision === call.offer?.revision) {
      transaction.update(getCallSessions(context).doc(callId), {
        state: 'active',
        expiresAt: getTimestamp(context.clock, HEARTBEAT_TIMEOUT_MS),
      });
    }
  });
  return { iceServers: createIceServers(context, callId) };
};
