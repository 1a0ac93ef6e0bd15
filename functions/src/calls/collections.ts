import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import {
  getCallSessionsPath,
  OPEN_CALL_STATES,
  type CallSession,
} from '../../../contracts/calls/models';
import { getCollection, listData, requireData } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export type StoredCall = CallSession<Timestamp>;

export function getCallSessions({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredCall>(firestore, getCallSessionsPath(businessId));
}

export async function listOpenCalls(context: BusinessContext): Promise<StoredCall[]> {
  return listData(await getCallSessions(context).where('state', 'in', OPEN_CALL_STATES).get());
}

/** Runs `update` on the call in a transaction, or throws `not_found`. */
export function runCallTransaction<Result>(
  context: BusinessContext,
  callId: string,
  update: (call: StoredCall, transaction: Transaction) => Promise<Result> | Result,
): Promise<Result> {
  return context.firestore.runTransaction(async transaction => {
    const call = requireData(await transaction.get(getCallSessions(context).doc(callId)));
    return update(call, transaction);
  });
}
