import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { DELETION_GRACE_PERIOD_MS } from '../../../../contracts/account/deletion';
import type { BusinessContext } from '../../dependencies';
import { enqueueJob, getJobs, type Job } from '../../jobs/job';
import { eraseDocumentsData } from '../../pocket/documents/eraseUserData';
import { eraseMinutesData } from '../../pocket/minutes/eraseUserData';
import { findMember, getUsers, type StoredUser } from '../collections';
import { createTombstone, getTombstoneRef } from './tombstones';

interface FormerMember {
  formerMemberId: string;
  /** True if the member had asked for deletion before the membership ended. */
  isDeletionRequested: boolean;
}

/** Erases what only a former member could read or delete, unless they have been added again. */
export const eraseFormerMemberDataJob: Job<FormerMember> = {
  name: 'eraseFormerMemberData',
  async run({ formerMemberId, isDeletionRequested }, context) {
    if (await findMember(context, formerMemberId)) {
      return;
    }
    await eraseMinutesData(context, formerMemberId);
    await eraseDocumentsData(context, formerMemberId);
    if (isDeletionRequested) {
      await context.firestore.runTransaction(async transaction => {
        const user = await transaction.get(getUsers(context).doc(formerMemberId));
        const tombstone = await transaction.get(
          getTombstoneRef(context, 'account', formerMemberId),
        );
        // `user` exists if the id has passed to another business, whose data must stay.
        if (!user.exists && !tombstone.exists) {
          createTombstone(context, transaction, 'account', formerMemberId);
        }
      });
    }
  },
};

/**
 * Enqueues the job for the end of a grace period that starts now, or at the member's own deletion
 * request. It replaces the job of an earlier removal.
 */
export async function scheduleFormerMemberErasure(
  context: BusinessContext,
  transaction: Transaction,
  { id, deletionRequestedAt }: StoredUser,
): Promise<void> {
  // Read without a lock: only a removal of this member creates these jobs.
  const earlierJobs = await getJobs(context).where('payload.formerMemberId', '==', id).get();
  earlierJobs.docs
    .filter(job => job.data().businessId === context.businessId)
    .forEach(job => transaction.delete(job.ref));

  const startMs = deletionRequestedAt?.toMillis() ?? context.clock.getTimeMs();
  enqueueJob(
    context,
    transaction,
    eraseFormerMemberDataJob,
    { formerMemberId: id, isDeletionRequested: deletionRequestedAt !== null },
    Timestamp.fromMillis(startMs + DELETION_GRACE_PERIOD_MS),
  );
}
