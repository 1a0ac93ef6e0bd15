import type { Transaction } from 'firebase-admin/firestore';
import { listRingingUserIds } from '../../../contracts/calls/models';
import type { ActionHandler } from '../actions/actionHandler';
import type { BusinessContext } from '../dependencies';
import { closeCall } from './closeCall';
import { getCallSessions, runCallTransaction, type StoredCall } from './collections';

/** Stops the ring for `userId`, if there is one. The call is missed when it rings for nobody else. */
export async function stopRinging(
  context: BusinessContext,
  transaction: Transaction,
  call: StoredCall,
  userId: string,
): Promise<void> {
  const ringingUserIds = listRingingUserIds(call);
  if (!ringingUserIds.includes(userId)) {
    return;
  }
  const declinedUserIds = [...call.declinedUserIds, userId];
  if (ringingUserIds.length === 1) {
    await closeCall(context, transaction, { ...call, declinedUserIds }, 'declined');
  } else {
    transaction.update(getCallSessions(context).doc(call.id), { declinedUserIds });
  }
}

export const declineCall: ActionHandler<'declineCall'> = ({ callId }, context) =>
  runCallTransaction(context, callId, (call, transaction) =>
    stopRinging(context, transaction, call, context.user.id),
  );
