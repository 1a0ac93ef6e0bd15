import type { DocumentReference, Timestamp, Transaction } from 'firebase-admin/firestore';
import { isOnlyOwner, type DeletionScope } from '../../../../contracts/account/deletion';
import { AppError } from '../../../../contracts/errors';
import type { ActionContext } from '../../actions/actionHandler';
import { listData, requireData } from '../../database/documents';
import { getBusinessRef, getMembersQuery, getUsers } from '../collections';

interface DeletionSubject {
  ref: DocumentReference;
  requestedAt: Timestamp | null;
}

/** Reads the caller and their business. Throws `forbidden` if `scope` is the business and the caller is no owner. */
export async function readDeletionSubjects(
  context: ActionContext,
  transaction: Transaction,
  scope: DeletionScope,
) {
  const userRef = getUsers(context).doc(context.user.id);
  const businessRef = getBusinessRef(context);
  const user = requireData(await transaction.get(userRef));
  if (scope === 'business' && user.role !== 'owner') {
    throw new AppError({ code: 'forbidden' });
  }
  const business = requireData(await transaction.get(businessRef));
  const owners = listData(
    await transaction.get(getMembersQuery(context).where('role', '==', 'owner')),
  );

  const subjects: Record<DeletionScope, DeletionSubject> = {
    account: { ref: userRef, requestedAt: user.deletionRequestedAt },
    business: { ref: businessRef, requestedAt: business.deletionRequestedAt },
  };
  return { subjects, isOnlyOwner: isOnlyOwner(user, owners) };
}
