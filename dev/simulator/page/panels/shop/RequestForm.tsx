import { useState, type FormEvent } from 'react';
import { callPlatform, type RouteInput } from '../../../client';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../useAction';
import { getMinorUnitsPerMajor, type Till } from './till';

const TYPE_LABELS = { refund: 'Refund', drawer_open: 'Open drawer' };
type RequestType = keyof typeof TYPE_LABELS;

export function RequestForm({
  till,
  members,
}: {
  till: Till;
  members: RouteInput<'member.upsert'>[];
}) {
  const [type, setType] = useState<RequestType>('refund');
  const { runAction, isPending, errorMessage } = useAction();
  const unitCount = getMinorUnitsPerMajor(till);

  function handleSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const values = new FormData(event.currentTarget);
    const amountMinor = Math.round(Number(values.get('amount')) * unitCount);
    void runAction(() =>
      callPlatform('till_approval.create', till.businessId, {
        approvalId: crypto.randomUUID(),
        tillId: till.tillId,
        tillName: till.tillName,
        requestedBy: String(values.get('requestedBy')),
        reason: String(values.get('reason')),
        ...(type === 'refund' ? { type, amountMinor } : { type }),
      }),
    );
  }

  return (
    <form className="card stack" onSubmit={handleSubmit}>
      <h2>Ask a manager</h2>
      <SegmentedControl<RequestType>
        label="Request"
        labelsByValue={TYPE_LABELS}
        value={type}
        onChange={setType}
      />
      <label className="field">
        Asked by
        <select
          name="requestedBy"
          defaultValue={members.find(({ role }) => role === 'staff')?.memberId}
        >
          {members.map(({ memberId, displayName }) => (
            <option key={memberId} value={memberId}>
              {displayName}
            </option>
          ))}
        </select>
      </label>
      {type === 'refund' && (
        <label className="field">
          Amount
          <input
            name="amount"
            type="number"
            required
            min={1 / unitCount}
            step={1 / unitCount}
            defaultValue={12}
          />
        </label>
      )}
      <label className="field">
        Reason
        <input name="reason" maxLength={500} />
      </label>
      <ErrorMessage message={errorMessage} />
      <button className="button" disabled={isPending}>
        Send request
      </button>
    </form>
  );
}
