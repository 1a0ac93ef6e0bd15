import { useEffect, useReducer } from 'react';
import { isManagerRole } from '../../../../../contracts/roles';
import { getApprovalState } from '../../../../../contracts/shop/approvals';
import { PAGE_SIZE, useLiveQuery } from '../../../../hooks/data/useLiveQuery';
import { getTillApprovalsSource } from '../../../../services/backend/shop';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';

/** Counts pending requests through the listener of the Approvals list. For staff it reads nothing. */
export function usePendingApprovalCount(): number {
  const { backend } = useServices();
  const { business, user } = useSession();
  const firstPage = { ...getTillApprovalsSource(business.id), limit: PAGE_SIZE };
  const { data = [] } = useLiveQuery(isManagerRole(user.role) ? firstPage : undefined);
  const nowMs = backend.getServerTimeMs();
  const pending = data.filter(approval => getApprovalState(approval, nowMs) === 'pending');

  // Offline, no snapshot reports an expiry.
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nextExpiryMs = Math.min(...pending.map(({ expiresAt }) => expiresAt));
  useEffect(() => {
    if (Number.isFinite(nextExpiryMs)) {
      const timeout = setTimeout(renderAgain, nextExpiryMs - nowMs);
      return () => clearTimeout(timeout);
    }
  }, [nextExpiryMs, nowMs]);

  return pending.length;
}
