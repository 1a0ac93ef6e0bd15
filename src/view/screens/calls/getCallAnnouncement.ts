import type { CallSliceState } from '../../../shared/redux/calls/callSlice';
import { OUTCOME_DISPLAY, PROGRESS_LABELS } from './labels';

/** Returns the screen reader announcement of the call's state, or undefined without a call. */
export function getCallAnnouncement({
  phase,
  session,
  outcome,
}: CallSliceState): string | undefined {
  if (!session) {
    return undefined;
  }
  if (outcome) {
    return OUTCOME_DISPLAY[outcome].label;
  }
  if (phase === 'connecting' || phase === 'reconnecting') {
    return PROGRESS_LABELS[phase];
  }
  return phase === 'ringing' ? `Incoming call from ${session.customerName}` : 'Call connected';
}
