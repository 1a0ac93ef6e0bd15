import { selectIsForeground } from '../connectionSlice';
import type { RootState } from '../rootReducer';
import { selectSession } from '../session/sessionSlice';
import type { SessionTask } from '../session/sessionTask';
import { watchState } from '../watchState';

export function selectIsOnDuty(state: RootState): boolean {
  return selectSession(state)?.user.onDuty ?? false;
}

/** Runs Android's foreground service on duty, which keeps listeners and timers alive on a locked phone. */
export const runDutyService: SessionTask = ({ device, store }) => {
  function setActive(isActive: boolean) {
    device.foregroundService
      .setReason('onDuty', isActive)
      .catch(error => console.warn(`setReason("onDuty", ${isActive}) failed`, error));
  }

  function updateService() {
    const isOnDuty = selectIsOnDuty(store.getState());
    // Android refuses to start the service from the background.
    if (!isOnDuty || selectIsForeground(store.getState())) {
      setActive(isOnDuty);
    }
  }

  const unsubscribers = [
    watchState(store, selectIsOnDuty, updateService),
    watchState(store, selectIsForeground, updateService),
  ];
  updateService();
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    setActive(false);
  };
};
