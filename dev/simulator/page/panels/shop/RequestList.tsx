import type { ApprovalStatus } from '../../../../../functions/src/shop/approvals/approvals';
import type { TrafficRecord } from '../../../models';
import { findMemberName, selectRequests, selectWebhooks } from '../../../traffic';
import { ErrorMessage } from '../../components/ErrorMessage';
import { formatTime } from '../../formatTime';
import { useAction } from '../../useAction';
import { formatAmount, sendReceipt, type Till } from './till';

const STATE_LABELS: Record<ApprovalStatus['state'], string> = {
  pending: 'Waiting',
  approved: 'Approved',
  denied: 'Denied',
  expired: 'Expired',
};

/** The till's requests with their outcomes. An approved refund can be paid out once. */
export function RequestList({ till, traffic }: { till: Till; traffic: TrafficRecord[] }) {
  const { runAction, isPending, errorMessage } = useAction();
  const requests = selectRequests(traffic, 'till_approval.create').reverse();
  const outcomes = selectWebhooks<ApprovalStatus>(traffic, 'till_approval.resolved');
  const receiptIds = selectRequests(traffic, 'receipts.create').flatMap(({ data }) =>
    data.receipts.map(({ receiptId }) => receiptId),
  );

  function payRefund(approvalId: string, amountMinor: number) {
    const line = { name: 'Refund', quantity: 1, priceMinor: -amountMinor };
    void runAction(() => sendReceipt(till, approvalId, 'card', [line]));
  }

  return (
    <div className="card stack">
      <h2>Requests</h2>
      {requests.length === 0 && <p className="hint">No requests yet</p>}
      <ErrorMessage message={errorMessage} />
      <ul className="rows">
        {requests.map(({ id, data: request, recordedAtMs }) => {
          const { approvalId } = request;
          const outcome = outcomes.find(({ data }) => data.approvalId === approvalId)?.data;
          const deciderName = outcome?.decidedBy && findMemberName(traffic, outcome.decidedBy);
          const isPayable = outcome?.state === 'approved' && !receiptIds.includes(approvalId);
          return (
            <li key={id} className="row">
              <span className="hint">{formatTime(recordedAtMs)}</span>
              <strong>
                {request.type === 'refund'
                  ? `Refund ${formatAmount(till, request.amountMinor)}`
                  : 'Open drawer'}
              </strong>
              <span className="badge">
                {STATE_LABELS[outcome?.state ?? 'pending']}
                {deciderName && ` by ${deciderName}`}
              </span>
              {request.type === 'refund' && isPayable && (
                <button
                  className="button secondary"
                  disabled={isPending}
                  onClick={() => payRefund(approvalId, request.amountMinor)}
                >
                  Pay out
                </button>
              )}
            </li>
          );
        })}
      </ul>
    </div>
  );
}
