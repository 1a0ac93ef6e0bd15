import {
  DELETION_GRACE_PERIOD_MS,
  type DeletionScope,
} from '../../../../contracts/account/deletion';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSession } from '../../../shared/context/SessionContext';

export interface PendingDeletion {
  scope: DeletionScope;
  title: string;
  canCancel: boolean;
}

/** Returns a function that formats the end of a grace period that starts at `requestedAtMs`. */
export function useFormatDeletionDate(): (requestedAtMs: number) => string {
  const { formatDate } = useFormatter();
  return requestedAtMs =>
    formatDate(requestedAtMs + DELETION_GRACE_PERIOD_MS, { day: 'numeric', month: 'long' });
}

/** Lists the deletions that affect the user. A joint request of the only owner is one item. */
export function usePendingDeletions(): PendingDeletion[] {
  const { business, user } = useSession();
  const formatDeletionDate = useFormatDeletionDate();
  const isJointRequest = user.deletionRequestedAt === business.deletionRequestedAt;
  const deletions: PendingDeletion[] = [];

  if (user.deletionRequestedAt !== null) {
    const subject = isJointRequest ? `Your account and ${business.name}` : 'Your account';
    const title = `${subject} will be deleted on ${formatDeletionDate(user.deletionRequestedAt)}`;
    deletions.push({ scope: 'account', title, canCancel: true });
  }
  if (business.deletionRequestedAt !== null && !isJointRequest) {
    const title = `${business.name} will be deleted on ${formatDeletionDate(business.deletionRequestedAt)}`;
    deletions.push({ scope: 'business', title, canCancel: user.role === 'owner' });
  }
  return deletions;
}
