import { getUsers } from '../account/collections';
import type { Job } from '../jobs/job';
import { closeCall } from './closeCall';
import { listOpenCalls, runCallTransaction } from './collections';
import { stopRinging } from './declineCall';

/** Ends the rings and the call of a user who went off duty, signed out or was removed. */
export const releaseCallsJob: Job<{ userId: string }> = {
  name: 'releaseCalls',
  async run({ userId }, context) {
    if ((await getUsers(context).doc(userId).get()).data()?.onDuty) {
      return;
    }
    for (const { id } of await listOpenCalls(context)) {
      await runCallTransaction(context, id, (call, transaction) =>
        call.answeredBy === userId
          ? closeCall(context, transaction, call, 'staff_left')
          : stopRinging(context, transaction, call, userId),
      );
    }
  },
};
