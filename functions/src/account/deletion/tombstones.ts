import type { Transaction } from 'firebase-admin/firestore';
import type { DeletionScope } from '../../../../contracts/account/deletion';
import { getCollection } from '../../database/documents';
import type { BusinessContext, Dependencies } from '../../dependencies';
import { PlatformError } from '../../platform/platformError';

/** The permanent record of an erasure. It is written first, so that an interrupted erasure resumes. */
export interface Tombstone {
  scope: DeletionScope;
  /** The id of the user or of the business. */
  subjectId: string;
  businessId: string;
  isComplete: boolean;
}

export function getTombstones({ firestore }: Dependencies) {
  return getCollection<Tombstone>(firestore, 'tombstones');
}

export function getTombstoneRef(
  dependencies: Dependencies,
  scope: DeletionScope,
  subjectId: string,
) {
  return getTombstones(dependencies).doc(`${scope}.${subjectId}`);
}

/** Makes the erasure of `subjectId` final. The next run of `eraseDueData` carries it out. */
export function createTombstone(
  context: BusinessContext,
  transaction: Transaction,
  scope: DeletionScope,
  subjectId: string,
): void {
  transaction.set(getTombstoneRef(context, scope, subjectId), {
    scope,
    subjectId,
    businessId: context.businessId,
    isComplete: false,
  });
}

/** Refuses a platform request that would bring an erased user or business back. */
export async function assertNotErased(
  dependencies: Dependencies,
  scope: DeletionScope,
  subjectId: string,
): Promise<void> {
  if ((await getTombstoneRef(dependencies, scope, subjectId).get()).exists) {
    throw new PlatformError(
      410,
      `${scope}_erased`,
      `The ${scope} with id "${subjectId}" has been erased`,
    );
  }
}
