import {
  isNotificationEnabled,
  type UserNotification,
} from '../../../../contracts/notifications/models';
import { isTargetOnScreen } from '../../../navigation/notificationRoutes';
import type { Unsubscribe } from '../../../services/backend/backend';
import {
  getLatestNotificationsSource,
  LATEST_NOTIFICATION_COUNT,
} from '../../../services/backend/notifications';
import { readJson, writeJson } from '../../storage/json';
import { getUserDirectory } from '../../storage/keys';
import { selectIsForeground } from '../connectionSlice';
import type { RootState } from '../rootReducer';
import { selectSession } from '../session/sessionSlice';
import type { SessionTask } from '../session/sessionTask';
import { limitBacklog } from './limitBacklog';
import { createNotificationData } from './notificationData';
import { notificationPressed } from './notificationsSlice';

/** More than one snapshot's ids, because a deletion moves an older document back into the query. */
const MAX_HANDLED_ID_COUNT = 3 * LATEST_NOTIFICATION_COUNT;

function isDisplayable({ kind, isSilent, target }: UserNotification, state: RootState): boolean {
  const preferences = selectSession(state)?.user.notificationPreferences ?? {};
  // The call feature rings from the call session, so only a call that must not ring is displayed.
  const isRinging = kind === 'call' && !isSilent;
  const isVisibleInApp = selectIsForeground(state) && isTargetOnScreen(target);
  return isNotificationEnabled(preferences, kind) && !isRinging && !isVisibleInApp;
}

/** Displays each of the user's notification documents once, and dispatches presses on them. */
export const watchNotifications: SessionTask = ({ backend, device, store, userId }) => {
  const storageKey = `${getUserDirectory(userId)}/handledNotificationIds`;
  const startedAtMs = backend.getServerTimeMs();
  /** Newest first. Undefined until the first snapshot after a sign-in. */
  let handledIds: string[] | undefined;

  function showNotification({ id, title, body, target, isSilent }: UserNotification) {
    const data = createNotificationData(userId, target);
    device.notifier
      .display({ id, title, body, data, isSilent })
      .catch(error => console.warn(`Notification "${id}" was not displayed`, error));
  }

  function handleSnapshot(notifications: UserNotification[]) {
    const unhandled = notifications.filter(({ id, createdAt }) =>
      handledIds ? !handledIds.includes(id) : createdAt >= startedAtMs,
    );
    const ids = new Set([...notifications.map(({ id }) => id), ...(handledIds ?? [])]);
    handledIds = [...ids].slice(0, MAX_HANDLED_ID_COUNT);
    void writeJson(device.storage, storageKey, handledIds);

    const displayable = unhandled.filter(item => isDisplayable(item, store.getState()));
    limitBacklog(displayable, backend.getServerTimeMs()).reverse().forEach(showNotification);
  }

  let isStopped = false;
  let unsubscribers: Unsubscribe[] = [];
  // By now every other session task has started, so none misses the press of a cold start.
  void readJson<string[]>(device.storage, storageKey).then(storedIds => {
    if (isStopped) {
      return;
    }
    handledIds = storedIds;
    unsubscribers = [
      backend.watchQuery(getLatestNotificationsSource(userId), { onValue: handleSnapshot }),
      device.notifier.watchPresses(press => {
        const isAnotherUsers = press.data.userId !== undefined && press.data.userId !== userId;
        if (!isAnotherUsers) {
          store.dispatch(notificationPressed(press));
        }
      }),
    ];
  });
  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
};
