import type { AppServices } from '../../services/appServices';
import type { Unsubscribe } from '../../services/backend/backend';
import type { Connection } from '../../services/device/connectivity';
import {
  connectionResumed,
  foregroundChanged,
  onlineChanged,
  selectIsForeground,
} from './connectionSlice';
import type { AppStore } from './store';

/** Copies the phone's network and foreground state to the store, and reconnects after a change. */
export function watchConnection(store: AppStore, { backend, device }: AppServices): Unsubscribe {
  let previous: Connection | undefined;

  function resumeConnection() {
    void backend.reconnect();
    store.dispatch(connectionResumed());
  }

  const stopConnectivity = device.connectivity.watchConnection(connection => {
    const { isOnline, networkId } = connection;
    const hasNewPath =
      previous !== undefined && (!previous.isOnline || previous.networkId !== networkId);
    previous = connection;
    store.dispatch(onlineChanged({ isOnline, timeMs: backend.getServerTimeMs() }));
    if (isOnline && hasNewPath) {
      resumeConnection();
    }
  });

  const stopForeground = device.appState.watchForeground(isForeground => {
    const wasForeground = selectIsForeground(store.getState());
    store.dispatch(foregroundChanged(isForeground));
    if (isForeground && !wasForeground) {
      resumeConnection();
    }
  });

  return () => {
    stopConnectivity();
    stopForeground();
  };
}
