import type { ActionHandler } from '../actions/actionHandler';
import { enqueueJob } from '../jobs/job';
import { getPushTokens } from './collections';
import { syncPushTokenJob } from './syncPushToken';

/** Assigns the installation to the caller, replacing whoever used the phone before. */
export const registerPushToken: ActionHandler<'registerPushToken'> = (
  { token, platform },
  context,
) =>
  context.firestore.runTransaction(async transaction => {
    const { businessId, user } = context;
    const tokenRef = getPushTokens(context).doc(token);
    if ((await transaction.get(tokenRef)).data()?.userId !== user.id) {
      transaction.set(tokenRef, { token, platform, userId: user.id, businessId });
      enqueueJob(context, transaction, syncPushTokenJob, { token });
    }
  });
