import type { CallSession } from '../../../../contracts/calls/models';
import type { Unsubscribe } from '../../../services/backend/backend';
import type { RootState } from '../rootReducer';
import type { AppStore } from '../store';
import { watchState } from '../watchState';
import type { CallPhase } from './callMachine';
import { selectCall } from './callSlice';

/**
 * Calls `start` when a call enters `phases`, and the function that it returns when the call leaves
 * them. `start` must not dispatch synchronously.
 */
export function runInPhases(
  store: AppStore,
  phases: CallPhase[],
  start: (session: CallSession) => Unsubscribe,
): Unsubscribe {
  let stop: Unsubscribe | undefined;
  let isWatching = true;

  function selectSessionInPhases(state: RootState) {
    const { phase, session } = selectCall(state);
    return isWatching && phases.includes(phase) ? session : null;
  }

  function restartTask() {
    stop?.();
    const session = selectSessionInPhases(store.getState());
    stop = session ? start(session) : undefined;
  }

  const stopWatching = watchState(store, state => selectSessionInPhases(state)?.id, restartTask);
  restartTask();
  return () => {
    isWatching = false;
    stopWatching();
    restartTask();
  };
}
