import type { Transaction } from 'firebase-admin/firestore';
import type { BusinessContext } from '../dependencies';
import { enqueueJob, type Job } from '../jobs/job';
import { getPushTokens } from './collections';

/** Sends the token's current registration to the gateway, so that the order of jobs is irrelevant. */
export const syncPushTokenJob: Job<{ token: string }> = {
  name: 'syncPushToken',
  async run({ token }, context) {
    const registration = (await getPushTokens(context).doc(token).get()).data();
    await (registration
      ? context.pushGateway.register(registration)
      : context.pushGateway.unregisterToken(token));
  },
};

export function unregisterPushToken(
  context: BusinessContext,
  transaction: Transaction,
  token: string,
): void {
  transaction.delete(getPushTokens(context).doc(token));
  enqueueJob(context, transaction, syncPushTokenJob, { token });
}
