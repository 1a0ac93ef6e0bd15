import { v4 as createUuid } from 'uuid';
import type { SessionTask } from '../session/sessionTask';
import { OUTCOME_DISPLAY_MS } from './callOutcome';
import { callDismissed } from './callSlice';
import { connectCall } from './connectCall';
import { ringPhone } from './ringPhone';
import { runInPhases } from './runInPhases';
import { watchCallSessions } from './watchCallSessions';

/** Attaches its work to each phase of the state machine in callMachine.ts. */
export const runCalls: SessionTask = context => {
  const { store } = context;
  const peerId = createUuid();

  const unsubscribers = [
    runInPhases(store, ['ringing'], session => ringPhone(context, session)),
    runInPhases(store, ['connecting', 'active', 'reconnecting'], ({ id }) =>
      connectCall(context, { callId: id, peerId }),
    ),
    runInPhases(store, ['ended'], () => {
      const timer = setTimeout(() => store.dispatch(callDismissed()), OUTCOME_DISPLAY_MS);
      return () => clearTimeout(timer);
    }),
    watchCallSessions(context, peerId),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
