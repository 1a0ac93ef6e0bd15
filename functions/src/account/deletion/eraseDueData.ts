import * as logger from 'firebase-functions/logger';
import { DELETION_GRACE_PERIOD_MS } from '../../../../contracts/account/deletion';
import { getTimestamp, listData } from '../../database/documents';
import type { Dependencies } from '../../dependencies';
import { sendPlatformEvent } from '../../platform/sendPlatformEvent';
import { getBusinesses, getUsers } from '../collections';
import { eraseBusiness } from './eraseBusiness';
import { eraseUser } from './eraseUser';
import { createTombstone, getTombstoneRef, getTombstones, type Tombstone } from './tombstones';

/** The transaction orders this against a cancellation: either the request is cleared, or it is final. */
function createDueTombstones(dependencies: Dependencies): Promise<void> {
  const cutoff = getTimestamp(dependencies.clock, -DELETION_GRACE_PERIOD_MS);
  return dependencies.firestore.runTransaction(async transaction => {
    const users = await transaction.get(
      getUsers(dependencies).where('deletionRequestedAt', '<=', cutoff),
    );
    const businesses = await transaction.get(
      getBusinesses(dependencies).where('deletionRequestedAt', '<=', cutoff),
    );
    for (const { id, businessId } of listData(users)) {
      createTombstone({ ...dependencies, businessId }, transaction, 'account', id);
    }
    for (const { id } of listData(businesses)) {
      createTombstone({ ...dependencies, businessId: id }, transaction, 'business', id);
    }
  });
}

async function completeErasure(
  dependencies: Dependencies,
  { scope, subjectId, businessId }: Tombstone,
): Promise<void> {
  const context = { ...dependencies, businessId };
  await (scope === 'account' ? eraseUser(context, subjectId) : eraseBusiness(context));
  await context.firestore.runTransaction(async transaction => {
    transaction.update(getTombstoneRef(context, scope, subjectId), { isComplete: true });
    sendPlatformEvent(context, transaction, {
      id: `erased.${scope}.${subjectId}`,
      ...(scope === 'account'
        ? { type: 'member.erased', data: { memberId: subjectId } }
        : { type: 'business.erased', data: {} }),
    });
  });
}

/** Erases each user and business whose grace period has ended, and resumes interrupted erasures. */
export async function eraseDueData(dependencies: Dependencies): Promise<void> {
  await createDueTombstones(dependencies);
  const tombstones = await getTombstones(dependencies).where('isComplete', '==', false).get();
  for (const tombstone of listData(tombstones)) {
    await completeErasure(dependencies, tombstone).catch(error =>
      logger.error('Erasure failed; the next run resumes it', {
        ...tombstone,
        cause: String(error),
      }),
    );
  }
}
