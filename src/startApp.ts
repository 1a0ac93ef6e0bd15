import type { Appearance } from './design-system';
import type { AppServices } from './services/appServices';
import type { Unsubscribe } from './services/backend/backend';
import { appearanceChanged } from './shared/redux/appearanceSlice';
import {
  selectSession,
  selectUserId,
  signedIn,
  signedOut,
  type Session,
} from './shared/redux/session/sessionSlice';
import { sessionTasks } from './shared/redux/session/sessionTasks';
import { createAppStore, type AppStore } from './shared/redux/store';
import type { AppThunk } from './shared/redux/types';
import { watchConnection } from './shared/redux/watchConnection';
import { watchState } from './shared/redux/watchState';
import { readJson, writeJson } from './shared/storage/json';
import { APPEARANCE_KEY, SESSION_KEY } from './shared/storage/keys';

/** Restores the stored session without waiting for Auth, which can take 30 s on a poor connection. */
function restoreState(): AppThunk {
  return async (dispatch, _getState, { device, mirror }) => {
    const [session, appearance] = await Promise.all([
      readJson<Session>(device.storage, SESSION_KEY),
      readJson<Appearance>(device.storage, APPEARANCE_KEY),
    ]);
    if (appearance) {
      dispatch(appearanceChanged(appearance));
    }
    if (session) {
      await mirror.load(session.user.id);
    }
    dispatch(session ? signedIn(session) : signedOut());
  };
}

/** Runs the session tasks while a user is signed in. */
function runSessionTasks(store: AppStore, services: AppServices): Unsubscribe {
  let taskStoppers: Unsubscribe[] = [];
  const stopTasks = () => taskStoppers.splice(0).forEach(stopTask => stopTask());

  const stopWatching = watchState(store, selectUserId, () => {
    stopTasks();
    const session = selectSession(store.getState());
    if (session) {
      const context = {
        ...services,
        store,
        userId: session.user.id,
        businessId: session.business.id,
      };
      taskStoppers = sessionTasks.map(startTask => startTask(context));
    }
  });
  return () => {
    stopWatching();
    stopTasks();
  };
}

/** Creates the store and starts everything that runs outside React. */
export function startApp(services: AppServices): { store: AppStore; stop: Unsubscribe } {
  const store = createAppStore(services);
  const unsubscribers = [
    watchConnection(store, services),
    runSessionTasks(store, services),
    watchState(
      store,
      state => state.appearance,
      appearance => writeJson(services.device.storage, APPEARANCE_KEY, appearance),
    ),
  ];
  void store.dispatch(restoreState());
  return { store, stop: () => unsubscribers.forEach(unsubscribe => unsubscribe()) };
}
