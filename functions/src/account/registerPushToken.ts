import type { Transaction } from 'firebase-admin/firestore';
import type { ActionHandler } from '../actions/actionHandler';
import type { BusinessContext } from '../dependencies';
import { enqueueJob } from '../jobs/job';
import { getPushTokens } from './collections';
import { endDuty } from './setOnDuty';
import { syncPushTokenJob } from './syncPushToken';

/** Completes an offline sign-out: a user who loses their only phone can answer no call. */
async function endDutyOfLastPhone(
  context: BusinessContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const tokens = await transaction.get(getPushTokens(context).where('userId', '==', userId));
  if (tokens.size === 1) {
    endDuty(context, transaction, userId);
  }
}

/** Assigns the installation to the caller, replacing whoever used the phone before. */
export const registerPushToken: ActionHandler<'registerPushToken'> = (
  { token, platform },
  context,
) =>
  context.firestore.runTransaction(async transaction => {
    const { businessId, user } = context;
    const tokenRef = getPushTokens(context).doc(token);
    const previous = (await transaction.get(tokenRef)).data();
    if (previous?.userId === user.id) {
      return;
    }
    if (previous?.businessId === businessId) {
      await endDutyOfLastPhone(context, transaction, previous.userId);
    }
    transaction.set(tokenRef, { token, platform, userId: user.id, businessId });
    enqueueJob(context, transaction, syncPushTokenJob, { token });
  });
