import { DELETION_GRACE_PERIOD_MS } from '../../../../contracts/account/deletion';
import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { readDeletionSubjects } from './readDeletionSubjects';

/** For the only owner it clears both requests, because a business cannot remain without an owner. */
export const cancelDeletion: ActionHandler<'cancelDeletion'> = ({ scope }, context) =>
  context.firestore.runTransaction(async transaction => {
    const { subjects, isOnlyOwner } = await readDeletionSubjects(context, transaction, scope);
    // One request for both leaves equal times. Another owner may have cancelled their own since.
    const isJointRequest =
      subjects.account.requestedAt !== null &&
      subjects.business.requestedAt?.isEqual(subjects.account.requestedAt);
    const clearsBoth = isOnlyOwner || (isJointRequest && context.user.role === 'owner');

    for (const { ref, requestedAt } of clearsBoth ? Object.values(subjects) : [subjects[scope]]) {
      if (
        requestedAt &&
        context.clock.getTimeMs() >= requestedAt.toMillis() + DELETION_GRACE_PERIOD_MS
      ) {
        throw new AppError({ code: 'grace_period_ended' });
      }
      transaction.update(ref, { deletionRequestedAt: null });
    }
  });
