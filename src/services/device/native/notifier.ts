import notifee, {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../bufferedEmitter';
import type {
  NotificationContent,
  NotificationData,
  NotificationPress,
  Notifier,
} from '../notifier';
import { OPEN_APP_ACTION, prepareAndroidOptions } from './androidNotifications';
import { FOREGROUND_NOTIFICATION_ID } from './foregroundService';

const IOS_CALL_CATEGORY_ID = 'incomingCall';
const DUPLICATE_PRESS_WINDOW_MS = 3000;

/** notifee renders text as HTML on Android, and a customer's message must stay text. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function convertContent({ id, title, body, data }: NotificationContent) {
  return { id, title: escapeText(title), body: escapeText(body), data };
}

/** Registers notifee's event handlers. Android requires this while the entry module is evaluated. */
function subscribeToNativePresses(listener: (press: NotificationPress) => void): void {
  let lastPress = { key: '', receivedAtMs: 0 };

  function handlePress({ notification, pressAction }: EventDetail): void {
    if (!notification?.id || notification.id === FOREGROUND_NOTIFICATION_ID) {
      return;
    }
    const actionId = pressAction?.id;
    const action = actionId === 'answer' || actionId === 'decline' ? actionId : 'open';
    // At a cold start, one press can arrive as both an event and the initial notification.
    const key = `${notification.id}:${action}`;
    if (key === lastPress.key && Date.now() - lastPress.receivedAtMs < DUPLICATE_PRESS_WINDOW_MS) {
      return;
    }
    lastPress = { key, receivedAtMs: Date.now() };
    listener({
      notificationId: notification.id,
      action,
      data: (notification.data ?? {}) as NotificationData,
    });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then(detail => detail && handlePress(detail));
}

export function createNativeNotifier(): Notifier {
  const presses = createBufferedEmitter<NotificationPress>();
  subscribeToNativePresses(presses.emit);

  return {
    async display({ isSilent = false, ...notification }) {
      const content = convertContent(notification);
      await notifee.displayNotification({
        ...content,
        android: {
          ...(await prepareAndroidOptions(isSilent ? 'silent' : 'messages')),
          showTimestamp: true,
          // notifee rejects a style whose text is empty.
          ...(content.body && { style: { type: AndroidStyle.BIGTEXT, text: content.body } }),
        },
        ios: isSilent
          ? {
              interruptionLevel: 'passive',
              foregroundPresentationOptions: { banner: false, sound: false },
            }
          : { sound: 'default' },
      });
    },

    async displayIncomingCall(notification) {
      await notifee.setNotificationCategories([
        {
          id: IOS_CALL_CATEGORY_ID,
          actions: [
            { id: 'answer', title: 'Answer', foreground: true },
            { id: 'decline', title: 'Decline', destructive: true },
          ],
        },
      ]);
      await notifee.displayNotification({
        ...convertContent(notification),
        android: {
          ...(await prepareAndroidOptions('calls')),
          category: AndroidCategory.CALL,
          visibility: AndroidVisibility.PUBLIC,
          ongoing: true,
          loopSound: true,
          lightUpScreen: true,
          timeoutAfter: notification.timeoutMs,
          fullScreenAction: OPEN_APP_ACTION,
          actions: [
            { title: 'Decline', pressAction: { id: 'decline' } },
            // Android grants the microphone to a service only while the activity is visible.
            { title: 'Answer', pressAction: { ...OPEN_APP_ACTION, id: 'answer' } },
          ],
        },
        ios: { categoryId: IOS_CALL_CATEGORY_ID, sound: 'default' },
      });
    },

    async listDisplayed() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification: { id, data = {} } }) =>
        id ? [{ id, data: data as NotificationData }] : [],
      );
    },

    cancel: notificationId => notifee.cancelNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    watchPresses: presses.subscribe,
  };
}
