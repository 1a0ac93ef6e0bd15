import { createBufferedEmitter } from '../../../../src/services/device/bufferedEmitter';
import type { ForegroundReason } from '../../../../src/services/device/foregroundService';
import type {
  IncomingCallNotification,
  LocalNotification,
  NotificationPress,
} from '../../../../src/services/device/notifier';

type DisplayedNotification = LocalNotification | IncomingCallNotification;

export function createFakeNotifier() {
  const presses = createBufferedEmitter<NotificationPress>();
  const notificationsById = new Map<string, DisplayedNotification>();
  const addNotification = async (notification: DisplayedNotification) => {
    notificationsById.set(notification.id, notification);
  };

  return {
    display: jest.fn(addNotification),
    displayIncomingCall: jest.fn(addNotification),
    listDisplayed: async () => [...notificationsById.values()],
    cancel: async (notificationId: string) => {
      notificationsById.delete(notificationId);
    },
    cancelAll: async () => notificationsById.clear(),
    watchPresses: presses.subscribe,
    getDisplayed: () => [...notificationsById.values()],
    /** Called before the app renders, this simulates a cold start from a notification. */
    emitPress: presses.emit,
  };
}

export function createFakeForegroundService() {
  const activeReasons = new Set<ForegroundReason>();
  return {
    activeReasons,
    async setReason(reason: ForegroundReason, isActive: boolean) {
      if (isActive) {
        activeReasons.add(reason);
      } else {
        activeReasons.delete(reason);
      }
    },
  };
}
