import type { Transaction } from 'firebase-admin/firestore';
import type { ActionHandler } from '../actions/actionHandler';
import { releaseCallsJob } from '../calls/releaseCalls';
import type { BusinessContext } from '../dependencies';
import { enqueueJob } from '../jobs/job';
import { getUsers } from './collections';

/** Sets the user off duty, and releases their calls once `transaction` commits. */
export function endDuty(context: BusinessContext, transaction: Transaction, userId: string): void {
  transaction.update(getUsers(context).doc(userId), { onDuty: false });
  enqueueJob(context, transaction, releaseCallsJob, { userId });
}

export const setOnDuty: ActionHandler<'setOnDuty'> = ({ onDuty }, context) =>
  context.firestore.runTransaction(async transaction => {
    if (onDuty) {
      transaction.update(getUsers(context).doc(context.user.id), { onDuty });
    } else {
      endDuty(context, transaction, context.user.id);
    }
  });
