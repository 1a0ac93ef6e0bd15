import { MINUTE_MS } from '../../../../contracts/durations';
import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { getTimestamp } from '../../database/documents';
import { readDeletionSubjects } from './readDeletionSubjects';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Starts the grace period. The only owner's account takes the business with it. A repeat keeps the date. */
export const requestDeletion: ActionHandler<'requestDeletion'> = async ({ scope }, context) => {
  if (context.clock.getTimeMs() - context.signedInAtMs > MAX_SIGN_IN_AGE_MS) {
    throw new AppError({ code: 'password_required' });
  }
  await context.firestore.runTransaction(async transaction => {
    const { subjects, isOnlyOwner } = await readDeletionSubjects(context, transaction, scope);
    const affectedSubjects =
      scope === 'account' && isOnlyOwner ? Object.values(subjects) : [subjects[scope]];
    const now = getTimestamp(context.clock);
    for (const { ref, requestedAt } of affectedSubjects) {
      transaction.update(ref, { deletionRequestedAt: requestedAt ?? now });
    }
  });
};
