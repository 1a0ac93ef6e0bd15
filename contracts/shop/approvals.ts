import { MINUTE_MS } from '../durations';
import { getBusinessPath } from '../paths';

export const APPROVAL_LIFETIME_MS = 5 * MINUTE_MS;
export const DECISIONS = ['approved', 'denied'] as const;

export type Decision = (typeof DECISIONS)[number];
export type ApprovalState = 'pending' | Decision | 'expired';

export interface TillApproval<Time = number> {
  id: string;
  type: 'refund' | 'drawer_open';
  /** Positive for a refund, null for a drawer opening. */
  amountMinor: number | null;
  currency: string;
  tillId: string;
  tillName: string;
  requestedBy: string;
  reason: string;
  state: ApprovalState;
  createdAt: Time;
  expiresAt: Time;
  decidedBy: string | null;
  decidedAt: Time | null;
}

/** Returns the state at `nowMs`. The stored state stays `pending` until the expiry job has run. */
export function getApprovalState(
  { state, expiresAt }: Pick<TillApproval, 'state' | 'expiresAt'>,
  nowMs: number,
): ApprovalState {
  return state === 'pending' && nowMs >= expiresAt ? 'expired' : state;
}

export function getTillApprovalsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/tillApprovals`;
}
