import type { ActionHandler } from '../actions/actionHandler';
import { releaseCallsJob } from '../calls/releaseCalls';
import { enqueueJob } from '../jobs/job';
import { getUsers } from './collections';

export const setOnDuty: ActionHandler<'setOnDuty'> = ({ onDuty }, context) =>
  context.firestore.runTransaction(async transaction => {
    const userId = context.user.id;
    transaction.update(getUsers(context).doc(userId), { onDuty });
    if (!onDuty) {
      enqueueJob(context, transaction, releaseCallsJob, { userId });
    }
  });
