import { useEffect, useRef, useState } from 'react';
import type { CallEndReason } from '../../../../../contracts/calls/models';
import { findCallEnd, findLatestOffer } from '../../../calls';
import { callPlatform } from '../../../client';
import { findMemberName } from '../../../traffic';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useAction } from '../../useAction';
import type { PanelProps } from '../panel';
import type { CustomerPeer } from './customerPeer';

const STATS_INTERVAL_MS = 250;

const END_LABELS: Record<CallEndReason, string> = {
  nobody_available: 'Nobody is available',
  declined: 'Everyone declined',
  no_answer: 'No answer',
  customer_hung_up: 'You hung up',
  staff_hung_up: 'The shop hung up',
  staff_left: 'The colleague left',
  connection_lost: 'The connection was lost',
};

export interface PlacedCall {
  callId: string;
  peer: CustomerPeer;
}

/** Simulates the customer's side of one call: answers each offer and closes the peer at the end. */
export function CallStatus({ businessId, traffic, callId, peer }: PanelProps & PlacedCall) {
  const offer = findLatestOffer(traffic, callId);
  const end = findCallEnd(traffic, callId);
  const hasEnded = end !== undefined;
  const answeredRevision = useRef(0);
  const [byteCount, setByteCount] = useState(0);
  const { runAction, errorMessage } = useAction();

  useEffect(() => {
    if (offer && !hasEnded && offer.revision > answeredRevision.current) {
      const { revision } = offer;
      answeredRevision.current = revision;
      void runAction(async () => {
        const sdp = await peer.createAnswer(offer);
        await callPlatform('call.accept_offer', businessId, { callId, revision, sdp });
      });
    }
  });

  useEffect(() => {
    if (hasEnded) {
      return peer.close();
    }
    const interval = setInterval(
      () => peer.getReceivedByteCount().then(setByteCount),
      STATS_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [hasEnded, peer]);

  const progress = offer ? `Talking to ${findMemberName(traffic, offer.staffId)}` : 'Ringing…';
  return (
    <section className="card stack" aria-label="Call">
      <h2>{end ? END_LABELS[end.reason] : progress}</h2>
      {end?.callbackMessage && <p>{end.callbackMessage}</p>}
      {offer && (
        <p className="hint">
          Offer {offer.revision} · {byteCount.toLocaleString('en-GB')} bytes of audio received
        </p>
      )}
      <ErrorMessage message={errorMessage} />
      {!end && (
        <button
          className="button secondary"
          onClick={() => runAction(() => callPlatform('call.hang_up', businessId, { callId }))}
        >
          Hang up
        </button>
      )}
    </section>
  );
}
