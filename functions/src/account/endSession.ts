import type { ActionHandler } from '../actions/actionHandler';
import { releaseCallsJob } from '../calls/releaseCalls';
import { enqueueJob } from '../jobs/job';
import { getPushTokens, getUsers } from './collections';
import { unregisterPushToken } from './syncPushToken';

/** Sets the caller off duty and stops their notifications to the installation `pushToken`. */
export const endSession: ActionHandler<'endSession'> = ({ pushToken }, context) =>
  context.firestore.runTransaction(async transaction => {
    const registration = (await transaction.get(getPushTokens(context).doc(pushToken))).data();
    if (registration?.userId === context.user.id) {
      unregisterPushToken(context, transaction, pushToken);
    }
    transaction.update(getUsers(context).doc(context.user.id), { onDuty: false });
    enqueueJob(context, transaction, releaseCallsJob, { userId: context.user.id });
  });
