import { SECOND_MS } from '../durations';
import type { Channel } from '../inbox/models';
import { getBusinessPath } from '../paths';

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const RECONNECT_TIMEOUT_MS = 20 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
/** Longer than one heartbeat interval followed by a whole reconnect. */
export const HEARTBEAT_TIMEOUT_MS = 35 * SECOND_MS;

export const OPEN_CALL_STATES = ['ringing', 'active', 'reconnecting'] as const;

export type CallState = (typeof OPEN_CALL_STATES)[number] | 'ended' | 'missed';

export type CallEndReason =
  | 'nobody_available'
  | 'declined'
  | 'no_answer'
  | 'customer_hung_up'
  | 'staff_hung_up'
  | 'staff_left'
  | 'connection_lost';

/** An SDP offer or answer, with its ICE candidates. An answer has the revision of its offer. */
export interface CallDescription {
  revision: number;
  sdp: string;
}

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface CallSession<Time = number> {
  id: string;
  conversationId: string;
  roomName: string;
  channel: Channel;
  customerName: string;
  summary: string;
  state: CallState;
  /** The users who were on duty and not in a call at `startedAt`. Only they can read the session. */
  recipientIds: string[];
  declinedUserIds: string[];
  answeredBy: string | null;
  /** Identifies the phone that answered, because one user can be signed in on several. */
  peerId: string | null;
  /** The phone makes every offer and the platform answers it, so two offers never collide. */
  offer: CallDescription | null;
  answer: CallDescription | null;
  startedAt: Time;
  /** The end of the ring, or of the time within which the phone must send its next heartbeat. */
  expiresAt: Time;
  endedAt: Time | null;
  endReason: CallEndReason | null;
}

export function listRingingUserIds(call: CallSession<unknown>): string[] {
  return call.state === 'ringing'
    ? call.recipientIds.filter(userId => !call.declinedUserIds.includes(userId))
    : [];
}

export function isDroppedCall({ endReason }: CallSession<unknown>): boolean {
  return endReason === 'connection_lost' || endReason === 'staff_left';
}

export function getCallSessionsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/callSessions`;
}
