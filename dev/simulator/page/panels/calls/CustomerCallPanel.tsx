import { useState, type FormEvent } from 'react';
import type { Channel } from '../../../../../contracts/inbox/models';
import { findCallEnd } from '../../../calls';
import { callPlatform } from '../../../client';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../useAction';
import { CHANNEL_LABELS } from '../inbox/chats';
import type { Panel, PanelProps } from '../panel';
import { CallStatus, type PlacedCall } from './CallStatus';
import { createCustomerPeer } from './customerPeer';

const DEFAULT_SUMMARY =
  'Says his card was charged twice yesterday, for £18.40. Wants one payment back.';

function CustomerCallPanel({ businessId, traffic }: PanelProps) {
  const [customerName, setCustomerName] = useState('Omar Diallo');
  const [channel, setChannel] = useState<Channel>('web');
  const [summary, setSummary] = useState(DEFAULT_SUMMARY);
  const [call, setCall] = useState<PlacedCall>();
  const { runAction, isPending, errorMessage } = useAction();
  const isInCall = call !== undefined && !findCallEnd(traffic, call.callId);

  async function placeCall() {
    const callId = crypto.randomUUID();
    const peer = await createCustomerPeer();
    await callPlatform('call.escalate', businessId, {
      callId,
      conversationId: callId,
      channel,
      customerName,
      customerHandle: channel === 'web' ? 'caller@example.com' : '+44 7700 900177',
      summary,
    }).catch(error => {
      peer.close();
      throw error;
    });
    setCall({ callId, peer });
  }

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    void runAction(placeCall);
  }

  return (
    <div className="columns">
      <form className="card stack" onSubmit={handleSubmit}>
        <label className="field">
          Caller
          <input
            required
            value={customerName}
            maxLength={120}
            onChange={event => setCustomerName(event.target.value)}
          />
        </label>
        <SegmentedControl
          label="Channel"
          labelsByValue={CHANNEL_LABELS}
          value={channel}
          onChange={setChannel}
        />
        <label className="field">
          Summary so far
          <textarea
            rows={3}
            value={summary}
            maxLength={1000}
            onChange={event => setSummary(event.target.value)}
          />
        </label>
        <ErrorMessage message={errorMessage} />
        <button className="button" disabled={isPending || isInCall}>
          Call the shop
        </button>
      </form>
      {call && <CallStatus key={call.callId} businessId={businessId} traffic={traffic} {...call} />}
    </div>
  );
}

export const customerCallPanel: Panel = {
  title: 'Customer call',
  description:
    'Put a caller through to the people on duty. The call uses this computer’s microphone, so wear headphones.',
  Component: CustomerCallPanel,
};
