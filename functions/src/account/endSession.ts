import type { ActionHandler } from '../actions/actionHandler';
import { getPushTokens } from './collections';
import { endDuty } from './setOnDuty';
import { unregisterPushToken } from './syncPushToken';

/** Sets the caller off duty and stops their notifications to the installation `pushToken`. */
export const endSession: ActionHandler<'endSession'> = ({ pushToken }, context) =>
  context.firestore.runTransaction(async transaction => {
    const registration = (await transaction.get(getPushTokens(context).doc(pushToken))).data();
    if (registration?.userId === context.user.id) {
      unregisterPushToken(context, transaction, pushToken);
    }
    endDuty(context, transaction, context.user.id);
  });
