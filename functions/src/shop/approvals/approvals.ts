import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import {
  getApprovalState,
  getTillApprovalsPath,
  type ApprovalState,
  type TillApproval,
} from '../../../../contracts/shop/approvals';
import { getCollection } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { sendPlatformEvent } from '../../platform/sendPlatformEvent';

export type StoredApproval = TillApproval<Timestamp>;

export function getTillApprovals({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredApproval>(firestore, getTillApprovalsPath(businessId));
}

export function getCurrentState(
  { clock }: BusinessContext,
  { state, expiresAt }: StoredApproval,
): ApprovalState {
  return getApprovalState({ state, expiresAt: expiresAt.toMillis() }, clock.getTimeMs());
}

/** Returns what the platform is told about `approval`, in a response or an event. */
export function toApprovalStatus(context: BusinessContext, approval: StoredApproval) {
  return {
    approvalId: approval.id,
    tillId: approval.tillId,
    state: getCurrentState(context, approval),
    expiresAt: approval.expiresAt.toDate().toISOString(),
    decidedBy: approval.decidedBy,
    decidedAt: approval.decidedAt?.toDate().toISOString() ?? null,
  };
}

export type ApprovalStatus = ReturnType<typeof toApprovalStatus>;

/** Stores an approval that has left the `pending` state and tells the platform. */
export function saveOutcome(
  context: BusinessContext,
  transaction: Transaction,
  approval: StoredApproval,
): void {
  transaction.set(getTillApprovals(context).doc(approval.id), approval);
  sendPlatformEvent(context, transaction, {
    id: `till_approval.${approval.id}`,
    type: 'till_approval.resolved',
    data: toApprovalStatus(context, approval),
  });
}
