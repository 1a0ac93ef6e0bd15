import { isDroppedCall, type CallSession } from '../../../../contracts/calls/models';

export const OUTCOME_DISPLAY_MS = 5000;

/** Why a ring or a call is over for this phone. */
export type CallOutcome =
  | 'answered_by_colleague'
  | 'answered_on_other_phone'
  | 'missed'
  | 'caller_hung_up'
  | 'hung_up'
  | 'ended'
  | 'dropped'
  | 'went_off_duty';

/** Returns the outcome that the session implies for the phone `peerId`, or null if there is none yet. */
export function getCallOutcome(
  call: CallSession,
  { userId, peerId }: { userId: string; peerId: string },
): CallOutcome | null {
  if (call.state === 'missed') {
    return call.endReason === 'customer_hung_up' ? 'caller_hung_up' : 'missed';
  }
  if (call.answeredBy !== null && call.peerId !== peerId) {
    return call.answeredBy === userId ? 'answered_on_other_phone' : 'answered_by_colleague';
  }
  if (call.state === 'ended') {
    return isDroppedCall(call) ? 'dropped' : 'ended';
  }
  return null;
}
