import type { CallDescription, CallEndReason, IceServer } from '../../contracts/calls/models';
import type { TrafficRecord } from './models';
import { selectWebhooks } from './traffic';

/** The data of a `call.offered` webhook. */
export interface CallOffer extends CallDescription {
  callId: string;
  staffId: string;
  iceServers: IceServer[];
}

/** The data of a `call.ended` webhook. */
export interface CallEnd {
  callId: string;
  state: 'ended' | 'missed';
  reason: CallEndReason;
  callbackMessage?: string;
}

/** Webhooks can arrive out of order, so the latest offer is the one with the highest revision. */
export function findLatestOffer(traffic: TrafficRecord[], callId: string): CallOffer | undefined {
  return selectWebhooks<CallOffer>(traffic, 'call.offered')
    .map(({ data }) => data)
    .filter(offer => offer.callId === callId)
    .sort((first, second) => second.revision - first.revision)[0];
}

export function findCallEnd(traffic: TrafficRecord[], callId: string): CallEnd | undefined {
  return selectWebhooks<CallEnd>(traffic, 'call.ended').find(({ data }) => data.callId === callId)
    ?.data;
}
